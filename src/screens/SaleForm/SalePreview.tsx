import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SaleView } from '../../components/sale/SaleView';
import type { ShownSale } from '../../types/sale.types';

interface Props {
  sale: ShownSale;
  onClose: () => void;
}

export function SalePreview({ sale, onClose }: Props) {
  const { t } = useTranslation();
  const footer = (
    <>
      <AppText variant="hint" tone="soft" align="center">
        {t('posting.preview.note')}
      </AppText>
      <Button label={t('posting.keepEditing')} onPress={onClose} />
    </>
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('posting.preview.open')}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <SaleView sale={sale} onClose={onClose} footer={footer} />
      </GestureHandlerRootView>
    </Modal>
  );
}
