import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { metresBetween } from '#domain/geo';
import { pointOfItem, type ItemCard } from '#domain/item';
import { useViewerPoint } from '../../libs/search/useSearchCentre';
import { COMPACT_FONT_SCALE, RADIUS } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { formatDistance, joinFacts } from '../../libs/utils/format.utils';
import { formatPrice } from '../../libs/utils/price.utils';
import { AppText } from '../AppText';
import { Photo } from '../Photo';
import { HeartButton } from '../saved/HeartButton';
import { Tappable } from '../Tappable';

interface Props {
  item: ItemCard;
  /** The small tile of a sideways strip. */
  compact?: boolean;
  /** Over the photo's top right: the heart on a full tile, unless given. */
  corner?: ReactNode;
}

export function ItemTile({
  item,
  compact = false,
  corner = !compact && (
    <HeartButton targetType="item" target={item} variant="overPhoto" />
  ),
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const viewerPoint = useViewerPoint();
  const price = formatPrice(item.priceCents, item.currency);
  const status = item.status !== 'active' && t(`market.status.${item.status}`);
  const facts = joinFacts(
    t(`market.conditions.${item.condition}`),
    viewerPoint &&
      formatDistance(metresBetween(viewerPoint, pointOfItem(item))),
  );

  return (
    <View style={compact ? styles.compact : styles.full}>
      <Tappable
        aria-label={joinFacts(item.title, price, status, facts)}
        onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
        style={styles.card}
      >
        <View>
          <Photo
            {...item.cover}
            size={compact ? 'thumb' : 'card'}
            style={[
              compact ? styles.compactPhoto : styles.photo,
              item.status !== 'active' && styles.faded,
            ]}
          />
          {status && (
            <View style={styles.badge}>
              <AppText
                variant="badge"
                tone="onAction"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {status}
              </AppText>
            </View>
          )}
        </View>
        <View style={styles.words}>
          <AppText variant="labelStrong" numberOfLines={compact ? 1 : 2}>
            {item.title}
          </AppText>
          {!compact && (
            <AppText variant="hint" tone="muted">
              {facts}
            </AppText>
          )}
          <AppText
            variant="calloutStrong"
            tone={status ? 'soft' : 'brandText'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.price}
          >
            {price}
          </AppText>
        </View>
      </Tappable>
      <View style={styles.corner}>{corner}</View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  full: { flexGrow: 1 },
  compact: { width: 150 },
  card: { flexGrow: 1, backgroundColor: palette.card },
  photo: { height: 190 },
  compactPhoto: { height: 108 },
  faded: { opacity: 0.45 },
  words: { flexGrow: 1, gap: 2, padding: 10 },
  price: { marginTop: 'auto' },
  corner: { position: 'absolute', top: 4, right: 4 },
  badge: {
    position: 'absolute',
    bottom: 8,
    left: 8,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.action,
  },
}));
