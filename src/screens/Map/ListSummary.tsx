import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SalePin } from '#domain/sale';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { serverNow } from '../../libs/clock/server-clock';
import { showToast } from '../../libs/feedback/toast';
import { markSeen, undoSeen } from '../../libs/new-sales/opened';
import { newAmong, useNewCount } from '../../libs/new-sales/useNewCount';
import {
  COMPACT_FONT_SCALE,
  SPACE,
  TOUCH_TARGET,
} from '../../libs/theme/measures';
import { joinFacts } from '../../libs/utils/format.utils';

/** Counts the whole radius, however little of the list has been loaded. */
export function ListSummary({ pins }: { pins: SalePin[] }) {
  const { t } = useTranslation();
  const newCount = useNewCount(pins);

  function markAllSeen() {
    const seen = newAmong(pins, serverNow());
    void markSeen(seen);
    showToast(t('map.markedSeen', { count: seen.length }), {
      label: t('common.undo'),
      onPress: () => undoSeen(seen),
    });
  }

  return (
    <View style={styles.row}>
      {pins.length > 0 && (
        <View style={styles.count}>
          <AppText
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {joinFacts(
              t('map.saleCount', { count: pins.length }),
              newCount > 0 && t('map.newCount', { count: newCount }),
            )}
          </AppText>
        </View>
      )}
      {newCount > 0 && (
        <Button
          variant="link"
          label={t('map.markAllSeen')}
          onPress={markAllSeen}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACE.list,
    pointerEvents: 'box-none',
  },
  count: { flex: 1, pointerEvents: 'none' },
});
