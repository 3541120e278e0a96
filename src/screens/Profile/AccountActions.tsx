import Delete from '@material-design-icons/svg/outlined/delete.svg';
import Lock from '@material-design-icons/svg/outlined/lock.svg';
import Leave from '@material-design-icons/svg/outlined/logout.svg';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { User } from '#domain/user';
import { ListRow } from '../../components/ListRow';
import { askToConfirm } from '../../libs/feedback/confirm';
import { showToast } from '../../libs/feedback/toast';
import { deleteAccount, signOut } from '../../libs/session/account';
import { hasUnsentWork } from '../../libs/storage/account-folder';
import { describeError } from '../../libs/utils/error.utils';

export function AccountActions({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  /** No screen that was opened for the account stays behind this one. */
  const startAfresh = () => navigation.reset({ routes: [{ name: 'Tabs' }] });

  async function askAndSignOut() {
    const question = {
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
      destructive: true,
    };
    if (!hasUnsentWork() || (await askToConfirm(question))) {
      await signOut(user.id);
      startAfresh();
    }
  }

  async function askAndDelete() {
    const isSure = await askToConfirm({
      title: t('account.deletion.title'),
      message: t('account.deletion.message'),
      confirmLabel: t('account.deletion.confirm'),
      destructive: true,
    });
    if (!isSure) {
      return;
    }
    try {
      await deleteAccount(user.id);
      showToast(t('account.deletion.done'));
      startAfresh();
    } catch (error) {
      showToast(describeError(error));
    }
  }

  return (
    <>
      {user.hasPassword && user.status === 'active' && (
        <ListRow
          icon={Lock}
          title={t('account.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      <ListRow
        icon={Leave}
        title={t('account.signOut.action')}
        right={null}
        onPress={askAndSignOut}
      />
      <ListRow
        destructive
        icon={Delete}
        title={t('account.deletion.action')}
        right={null}
        onPress={askAndDelete}
      />
    </>
  );
}
