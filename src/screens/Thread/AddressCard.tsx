import Navigate from '@material-design-icons/svg/filled/near_me.svg';
import Pin from '@material-design-icons/svg/filled/place.svg';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Message } from '#domain/message';
import { addressOf, destinationOf } from '#domain/trip';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FactRow } from '../../components/FactRow';
import { copyAddress } from '../../libs/sale/sharing';
import { RADIUS } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { openDirections } from '../../services/directions.service';

/** Without a message, the card is still on its way. */
export function AddressCard({ message }: { message?: Message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const location = message?.address;
  const address = location && addressOf(location);
  const destination = location && destinationOf(location);

  return (
    <View style={styles.card}>
      <FactRow icon={Pin} label={t('chat.address.title')} value={address ?? ''}>
        {message && !address && (
          <AppText tone="soft">{t('chat.address.withdrawn')}</AppText>
        )}
      </FactRow>
      {address && destination ? (
        <Button
          compact
          icon={Navigate}
          label={t('chat.address.directions')}
          onPress={async () => {
            if (!(await openDirections(destination))) {
              await copyAddress(address);
            }
          }}
        />
      ) : null}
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
