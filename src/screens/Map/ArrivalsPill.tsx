import Place from '@material-design-icons/svg/filled/place.svg';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SalePin } from '#domain/sale';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { useNewCount } from '../../libs/new-sales/useNewCount';

interface Props {
  arrivals: SalePin[];
  onPress: () => void;
}

/** Leads to the sales that were published while the Map was open. */
export function ArrivalsPill({ arrivals, onPress }: Props) {
  const { t } = useTranslation();
  const count = useNewCount(arrivals);
  const label = count > 0 ? t('map.arrivals', { count }) : undefined;
  useAnnouncement(label);
  return (
    <View role="status" style={styles.slot}>
      {label && <Button compact icon={Place} label={label} onPress={onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignSelf: 'center' },
});
