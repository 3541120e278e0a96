import Lock from '@material-design-icons/svg/outlined/lock.svg';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUser } from '../../libs/session/session';
import { Banner } from '../Banner';

/** Says so for as long as the account is suspended or its posts are hidden. */
export function StandingNotice() {
  const { t } = useTranslation();
  const user = useUser();
  const isSuspended = user?.status === 'suspended';
  if (!isSuspended && !user?.postsHidden) {
    return null;
  }
  return (
    <Banner
      kind="notice"
      icon={Lock}
      message={t(isSuspended ? 'account.suspended' : 'safety.postsHidden')}
      style={styles.edgeToEdge}
    />
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { borderRadius: 0 },
});
