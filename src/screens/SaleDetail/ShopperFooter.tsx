import Lock from '@material-design-icons/svg/filled/lock.svg';
import Arrow from '@material-design-icons/svg/filled/near_me.svg';
import Bubble from '@material-design-icons/svg/outlined/chat_bubble_outline.svg';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SaleCard } from '#domain/sale';
import { hasEnded } from '#domain/sale-state';
import { destinationOf } from '#domain/trip';
import { Button } from '../../components/Button';
import { useNow } from '../../libs/clock/useNow';
import { describeLock } from '../../libs/sale/place-wording';
import { useDirections } from '../../libs/sale/useDirections';
import { useSaleTravel } from '../../libs/sale/useSaleTravel';

/** Any narrower, and the two labels fit side by side only without icons. */
const WIDTH_FOR_ICONS = 360;

interface Props {
  sale: SaleCard;
  isOpeningThread: boolean;
  onMessage: () => void;
}

export function ShopperFooter({ sale, isOpeningThread, onMessage }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const travel = useSaleTravel(sale);
  const { startTrip, isChecking } = useDirections();
  const hasIcons = useWindowDimensions().width >= WIDTH_FOR_ICONS;
  const isLocked = destinationOf(sale) === null || hasEnded(sale, now);
  const directionsIcon = isLocked ? Lock : Arrow;

  return (
    <View style={styles.row}>
      <Button
        variant="brand"
        icon={hasIcons ? Bubble : undefined}
        label={t('sale.seller.message')}
        busy={isOpeningThread}
        onPress={onMessage}
        style={styles.button}
      />
      <Button
        icon={hasIcons ? directionsIcon : undefined}
        label={t('sale.directions.label')}
        spokenLabel={
          isLocked
            ? t('sale.directions.locked', { reason: describeLock(sale, now) })
            : undefined
        }
        disabled={isLocked}
        busy={isChecking}
        onPress={() => startTrip(sale, travel?.durationS)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1, paddingHorizontal: 12 },
});
