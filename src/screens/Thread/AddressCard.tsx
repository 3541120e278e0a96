import Pin from '@material-design-icons/svg/filled/place.svg';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Message } from '#domain/message';
import { AppText } from '../../components/AppText';
import { FactRow } from '../../components/FactRow';
import { RADIUS } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';

/** Without a message, the card is still on its way. */
export function AddressCard({ message }: { message?: Message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const address = message?.address;
  return (
    <View style={styles.card}>
      <FactRow
        icon={Pin}
        label={t('chat.address.title')}
        value={address?.street}
      >
        {message && (
          <AppText tone="soft">
            {address
              ? `${address.town} ${address.postalCode}`
              : t('chat.address.withdrawn')}
          </AppText>
        )}
      </FactRow>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    width: 260,
    maxWidth: '100%',
    gap: 12,
    padding: 14,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
}));
