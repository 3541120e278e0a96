import Lock from '@material-design-icons/svg/outlined/lock.svg';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUser } from '../../libs/session/session';
import { Banner } from '../Banner';

export function SuspendedNotice() {
  const { t } = useTranslation();
  if (useUser()?.status !== 'suspended') {
    return null;
  }
  return (
    <Banner
      kind="notice"
      icon={Lock}
      message={t('account.suspended')}
      style={styles.edgeToEdge}
    />
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { borderRadius: 0 },
});
