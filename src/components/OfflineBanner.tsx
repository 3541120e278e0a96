import CloudOff from '@material-design-icons/svg/outlined/cloud_off.svg';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { themedStyles } from '../libs/theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = useIsFocused() ? t('common.offline.banner') : undefined;
  useAnnouncement(message);
  return (
    <View role="status" style={styles.banner}>
      <Icon source={CloudOff} size={18} tone="onAction" />
      <AppText variant="hintStrong" tone="onAction">
        {message}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 5,
    backgroundColor: palette.action,
  },
}));
