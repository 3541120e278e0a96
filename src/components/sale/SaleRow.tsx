import Check from '@material-design-icons/svg/filled/check_circle.svg';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SaleCard } from '#domain/sale';
import { hasEnded, publicPointOf } from '#domain/sale-state';
import { useFromNow, useNow } from '../../libs/clock/useNow';
import { useIsNew } from '../../libs/new-sales/useIsNew';
import { useIsVisited } from '../../libs/saved/useMarks';
import { useTravel } from '../../libs/search/useTravel';
import { RADIUS, TOUCH_TARGET } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { formatTravel, joinFacts } from '../../libs/utils/format.utils';
import { shortHoursLine } from '../../libs/utils/hours.utils';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { NewBadge } from '../NewBadge';
import { Photo } from '../Photo';
import { HeartButton } from '../saved/HeartButton';
import { Tappable } from '../Tappable';

export const SALE_ROW_HEIGHT = 96;

interface Props {
  sale: SaleCard;
  /** In place of the distance from the viewer. */
  place?: string;
  /** In place of the heart. */
  trailing?: ReactNode;
  /** Called just before the detail opens. */
  onOpen?: () => void;
}

export const SaleRow = memo(function SaleRowView({
  sale,
  place: givenPlace,
  trailing,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOver = useFromNow(now => hasEnded(sale, now));
  const hours = shortHoursLine(sale, useNow());
  const isNew = useIsNew(sale) && sale.status === 'active' && !isOver;
  const isVisited = useIsVisited()(sale);
  const travel = useTravel(publicPointOf(sale));
  const distance = travel
    ? formatTravel({ ...travel, approximate: sale.addressBlurred })
    : undefined;
  const place = givenPlace ?? distance ?? sale.town;

  function open() {
    onOpen?.();
    navigation.navigate('SaleDetail', { saleId: sale.id });
  }

  return (
    <View style={styles.card}>
      <Tappable
        aria-label={joinFacts(
          isNew && t('common.new'),
          sale.title,
          hours.text,
          place,
          isVisited && t('map.visited'),
        )}
        onPress={open}
        style={styles.row}
      >
        <Photo
          {...sale.cover}
          size="thumb"
          style={[styles.photo, isOver && styles.faded]}
        />
        {isNew && <NewBadge style={styles.badge} />}
        <View style={styles.words}>
          <AppText
            variant="calloutStrong"
            tone={isOver ? 'muted' : 'text'}
            numberOfLines={2}
            style={styles.title}
          >
            {sale.title}
          </AppText>
          <AppText
            variant={hours.tone === 'open' ? 'hintStrong' : 'hint'}
            tone={hours.tone}
          >
            {hours.text}
          </AppText>
          <View style={styles.facts}>
            <AppText variant="hint" tone="muted">
              {place}
            </AppText>
            {isVisited && (
              <View style={styles.visited}>
                <Icon source={Check} size={14} tone="open" />
                <AppText variant="hintStrong" tone="open">
                  {t('map.visited')}
                </AppText>
              </View>
            )}
          </View>
        </View>
      </Tappable>
      <View style={styles.corner}>
        {trailing ?? <HeartButton targetType="sale" target={sale} />}
      </View>
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  card: { borderRadius: RADIUS.card, backgroundColor: palette.card },
  row: {
    minHeight: SALE_ROW_HEIGHT,
    flexDirection: 'row',
    borderRadius: RADIUS.card,
  },
  photo: {
    width: SALE_ROW_HEIGHT,
    borderTopLeftRadius: RADIUS.card,
    borderBottomLeftRadius: RADIUS.card,
  },
  faded: { opacity: 0.45, filter: 'grayscale(1)' },
  badge: { position: 'absolute', left: 8, bottom: 8 },
  words: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 7,
  },
  title: { paddingRight: TOUCH_TARGET - 16 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  visited: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  corner: { position: 'absolute', top: 0, right: 0 },
}));
