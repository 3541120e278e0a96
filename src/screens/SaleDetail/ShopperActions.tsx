import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SaleCard } from '#domain/sale';
import { AppText } from '../../components/AppText';
import { VisitedButton } from '../../components/saved/VisitedButton';
import { Tappable } from '../../components/Tappable';
import { useRequireAccount } from '../../libs/session/useRequireAccount';

export function ShopperActions({ sale }: { sale: SaleCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();

  async function report() {
    if (await requireAccount()) {
      navigation.navigate('Report', { targetType: 'sale', targetId: sale.id });
    }
  }

  return (
    <View style={styles.row}>
      <VisitedButton sale={sale} />
      <Tappable onPress={report} style={styles.report}>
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
