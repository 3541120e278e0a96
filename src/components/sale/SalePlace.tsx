import Place from '@material-design-icons/svg/filled/place.svg';
import Copy from '@material-design-icons/svg/outlined/content_copy.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { exactPointOf } from '#domain/sale-state';
import { addressOf, knownPointOf } from '#domain/trip';
import { useFromNow, useNow } from '../../libs/clock/useNow';
import {
  describeArea,
  describeLock,
  describeOwnBlur,
} from '../../libs/sale/place-wording';
import { copyAddress } from '../../libs/sale/sharing';
import { useSaleTravel } from '../../libs/sale/useSaleTravel';
import { formatTravel } from '../../libs/utils/format.utils';
import { arrivalLine } from '../../libs/utils/hours.utils';
import type { ShownSale } from '../../types/sale.types';
import { AppText } from '../AppText';
import { FullBleed } from '../detail/FullBleed';
import { FactRow } from '../FactRow';
import { IconButton } from '../IconButton';
import { PlaceMap } from '../map/PlaceMap';

interface Props {
  sale: ShownSale;
  isOwn?: boolean;
  action?: ReactNode;
}

export function SalePlace({ sale, isOwn, action }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const address = addressOf(sale);

  return (
    <>
      <FactRow
        icon={Place}
        label={t('sale.where.label')}
        value={address ?? describeArea(sale)}
        right={
          address !== null && (
            <IconButton
              icon={Copy}
              size={20}
              tone="soft"
              label={t('sale.where.copy')}
              onPress={() => copyAddress(address)}
            />
          )
        }
      >
        <TravelLines sale={sale} />
        {address === null && <AppText>{describeLock(sale, now)}</AppText>}
        {address !== null && sale.addressBlurred && (
          <AppText tone="soft">
            {isOwn ? describeOwnBlur(sale, now) : t('sale.where.sharedWithYou')}
          </AppText>
        )}
        {sale.pinApproximate && (
          <AppText tone="soft">{t('sale.where.pinApproximate')}</AppText>
        )}
        {action}
      </FactRow>
      <FullBleed>
        <PlaceMap
          point={knownPointOf(sale)}
          blurred={exactPointOf(sale) === null}
          category={sale.categories[0]}
        />
      </FullBleed>
    </>
  );
}

function TravelLines({ sale }: { sale: ShownSale }) {
  const travel = useSaleTravel(sale);
  const driveSeconds = travel?.approximate ? undefined : travel?.durationS;
  const arrival = useFromNow(now =>
    driveSeconds ? arrivalLine(sale, now, driveSeconds) : null,
  );
  if (!travel) {
    return null;
  }
  return (
    <>
      <AppText>{formatTravel(travel)}</AppText>
      {arrival !== null && <AppText tone="soft">{arrival}</AppText>}
    </>
  );
}
