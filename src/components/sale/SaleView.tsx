import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFromNow } from '../../libs/clock/useNow';
import { useSaleTravel } from '../../libs/sale/useSaleTravel';
import {
  formatDistance,
  formatDriveTime,
  formatTimeAgo,
  joinFacts,
} from '../../libs/utils/format.utils';
import type { ShownSale } from '../../types/sale.types';
import type { DetailBarProps } from '../detail/DetailBar';
import { DetailHeading } from '../detail/DetailHeading';
import { DetailLayout } from '../detail/DetailLayout';
import { SellerCard } from '../detail/SellerCard';
import { PricingNotes } from './PricingNotes';
import { SaleHours } from './SaleHours';
import { SalePlace } from './SalePlace';

interface Props extends Omit<DetailBarProps, 'title'> {
  sale: ShownSale;
  isNew?: boolean;
  isOwn?: boolean;
  /** What can be done with each part. A preview has none of it. */
  slots?: Record<'top' | 'hours' | 'place' | 'seller' | 'bottom', ReactNode>;
  footer?: ReactNode;
}

/** A sale as a whole screen: the detail, and the form's preview of it. */
export function SaleView({ sale, isNew, isOwn, slots, ...layout }: Props) {
  const { title, categories, cover, photoDetails, pricingNotes } = sale;
  const facts = useHeadingFacts(sale);

  return (
    <DetailLayout
      {...layout}
      title={title}
      photos={photoDetails ?? [cover]}
      photoCount={photoDetails?.length ?? sale.photoCount}
    >
      <DetailHeading
        title={title}
        categories={categories}
        facts={facts}
        isNew={isNew}
      />
      {slots?.top}
      <SaleHours sale={sale} action={slots?.hours} />
      {pricingNotes ? <PricingNotes notes={pricingNotes} /> : null}
      <SalePlace sale={sale} isOwn={isOwn} action={slots?.place} />
      <SellerCard
        seller={sale.seller}
        action={slots?.seller}
        disabled={!slots}
      />
      {slots?.bottom}
    </DetailLayout>
  );
}

/** "Posted 3 hours ago · about 4 min drive". */
function useHeadingFacts(sale: ShownSale): string {
  const { t } = useTranslation();
  const way = useSaleTravel(sale);
  const ago = useFromNow(now => formatTimeAgo(sale.createdAt, now));
  const posted = sale.status !== 'draft' && t('sale.posted', { ago });
  if (!way) {
    return joinFacts(posted);
  }
  const travel =
    way.durationS === undefined
      ? formatDistance(way.distanceM)
      : formatDriveTime(way.durationS);
  return joinFacts(
    posted,
    way.approximate ? t('sale.about', { travel }) : travel,
  );
}
