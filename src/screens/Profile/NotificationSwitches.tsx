import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NotificationSwitch, User } from '#domain/user';
import { Banner } from '../../components/Banner';
import { ToggleRow } from '../../components/ToggleRow';
import { syncReminders } from '../../libs/posting/reminders';
import { queryClient } from '../../libs/queries/query-client';
import {
  checkPermission,
  openSystemSettings,
} from '../../services/permissions.service';
import { push } from '../../services/push.service';
import { useProfileChange } from './useProfileChange';

const KINDS = [
  'notifyNewPosts',
  'notifyMessages',
  'notifySaleChanges',
] as const;
const PERMISSION_KEY = ['permission', 'notifications'];

async function askPermission() {
  await push.register();
  await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
}

export function NotificationSwitches({ user }: { user: User }) {
  return (
    <>
      <Switch user={user} name="pushEnabled" />
      {user.pushEnabled && (
        <>
          <PermissionNotice />
          {KINDS.map(name => (
            <Switch key={name} user={user} name={name} />
          ))}
        </>
      )}
    </>
  );
}

function Switch({ user, name }: { user: User; name: NotificationSwitch }) {
  const { t } = useTranslation();
  const change = useProfileChange();
  const beingSaved = change.isPending ? change.variables[name] : undefined;

  function turn(isOn: boolean) {
    change.mutate({ [name]: isOn }, { onSuccess: syncReminders });
    if (isOn) {
      void askPermission();
    }
  }

  return (
    <ToggleRow
      label={t(`account.notifications.${name}`)}
      value={beingSaved ?? user[name]}
      disabled={user.status === 'suspended'}
      onChange={turn}
    />
  );
}

function PermissionNotice() {
  const { t } = useTranslation();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => checkPermission('notifications'),
    networkMode: 'always',
  });
  if (!permission || permission === 'granted') {
    return null;
  }
  const remedies = {
    askable: {
      label: t('account.notifications.allow'),
      onPress: askPermission,
    },
    blocked: openSystemSettings && {
      label: t('account.notifications.settings'),
      onPress: openSystemSettings,
    },
  };
  return (
    <Banner
      kind="notice"
      message={t(`account.notifications.${permission}`)}
      action={remedies[permission]}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: 4 },
});
