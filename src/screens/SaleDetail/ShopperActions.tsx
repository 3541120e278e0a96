import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SaleCard } from '#domain/sale';
import { AppText } from '../../components/AppText';
import { VisitedButton } from '../../components/saved/VisitedButton';
import { Tappable } from '../../components/Tappable';
import { useReport } from '../../libs/safety/useReport';

export function ShopperActions({ sale }: { sale: SaleCard }) {
  const { t } = useTranslation();
  const report = useReport();

  return (
    <View style={styles.row}>
      <VisitedButton sale={sale} />
      <Tappable
        onPress={() => report({ targetType: 'sale', targetId: sale.id })}
        style={styles.report}
      >
        <AppText tone="soft">{t('sale.report')}</AppText>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 12,
  },
  report: { justifyContent: 'center' },
});
