import Pickup from '@material-design-icons/svg/filled/inventory_2.svg';
import Place from '@material-design-icons/svg/filled/place.svg';
import Price from '@material-design-icons/svg/filled/sell.svg';
import Condition from '@material-design-icons/svg/filled/verified.svg';
import Sold from '@material-design-icons/svg/outlined/sell.svg';
import Sale from '@material-design-icons/svg/outlined/storefront.svg';
import Hidden from '@material-design-icons/svg/outlined/visibility_off.svg';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pointOfItem, type Item, type ItemCard } from '#domain/item';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { DetailHeading } from '../../components/detail/DetailHeading';
import { FullBleed } from '../../components/detail/FullBleed';
import { SellerCard } from '../../components/detail/SellerCard';
import { FactRow } from '../../components/FactRow';
import { ListRow } from '../../components/ListRow';
import { PlaceMap } from '../../components/map/PlaceMap';
import { FollowButton } from '../../components/saved/FollowButton';
import { Tappable } from '../../components/Tappable';
import { useNow } from '../../libs/clock/useNow';
import { useReport } from '../../libs/safety/useReport';
import { describeArea } from '../../libs/sale/place-wording';
import { useTravel } from '../../libs/search/useTravel';
import { useUser } from '../../libs/session/session';
import { formatTimeAgo, formatTravel } from '../../libs/utils/format.utils';
import { formatPrice } from '../../libs/utils/price.utils';

/** A card at first, and the whole item once it has loaded. */
export type OpenedItem = ItemCard & Partial<Item>;

interface Props {
  item: OpenedItem;
  /** Given when what is shown could not be refreshed. */
  onRetry?: () => void;
}

export function ItemFacts({ item, onRetry }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const report = useReport();
  const isOwn = useUser()?.id === item.sellerId;
  const { createdAt, seller } = item;
  const ago = createdAt && formatTimeAgo(createdAt, now);

  return (
    <>
      <Notices item={item} onRetry={onRetry} />
      <DetailHeading
        title={item.title}
        categories={[item.category]}
        facts={ago ? t('market.item.listed', { ago }) : ''}
      />
      <FactRow
        icon={Price}
        label={t('market.item.price')}
        value={formatPrice(item.priceCents, item.currency)}
        valueTone="brandText"
      />
      <FactRow
        icon={Condition}
        label={t('market.item.condition')}
        value={t(`market.conditions.${item.condition}`)}
      />
      {item.pickupNotes ? (
        <FactRow icon={Pickup} label={t('market.item.pickup')}>
          <AppText variant="callout">{item.pickupNotes}</AppText>
        </FactRow>
      ) : null}
      <Whereabouts item={item} />
      <SellerCard
        seller={seller}
        action={seller && <FollowButton seller={seller} />}
      />
      {!isOwn && (
        <Tappable
          onPress={() => report({ targetType: 'item', targetId: item.id })}
          style={styles.report}
        >
          <AppText tone="soft">{t('safety.report.action')}</AppText>
        </Tappable>
      )}
    </>
  );
}

function Notices({ item, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {onRetry && (
        <Banner
          message={t('sale.notice.stale')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      {item.status === 'sold' && (
        <Banner
          icon={Sold}
          title={t('market.status.sold')}
          message={t('market.item.soldHint')}
        />
      )}
      {item.status === 'hidden' && (
        <Banner
          kind="notice"
          icon={Hidden}
          title={t('market.item.hidden')}
          message={t('sale.notice.hiddenHint')}
        />
      )}
    </>
  );
}

function Whereabouts({ item }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const point = pointOfItem(item);
  const travel = useTravel(point);
  const { town = '', saleId, saleTitle } = item;

  return (
    <>
      <FactRow
        icon={Place}
        label={t('sale.where.label')}
        value={describeArea({ town })}
      >
        {travel && (
          <AppText>{formatTravel({ ...travel, approximate: true })}</AppText>
        )}
      </FactRow>
      <FullBleed>
        <PlaceMap blurred point={point} category={item.category} />
      </FullBleed>
      {saleId && saleTitle ? (
        <ListRow
          icon={Sale}
          title={saleTitle}
          subtitle={t('market.item.atSale')}
          onPress={() => navigation.navigate('SaleDetail', { saleId })}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  report: { alignSelf: 'flex-end', justifyContent: 'center' },
});
