import Block from '@material-design-icons/svg/outlined/block.svg';
import Gavel from '@material-design-icons/svg/outlined/gavel.svg';
import Posts from '@material-design-icons/svg/outlined/inventory_2.svg';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { User } from '#domain/user';
import { OwnAccount } from '../../components/account/OwnAccount';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { refreshUser } from '../../libs/session/account';
import { SPACE } from '../../libs/theme/measures';
import { settings } from '../../services/settings.service';
import type { StackProps } from '../../types/navigation.types';
import { AccountActions } from './AccountActions';
import { HomeAreaRow } from './HomeAreaRow';
import { NotificationSwitches } from './NotificationSwitches';
import { Section } from './Section';

export function ProfileScreen({ navigation }: StackProps<'Profile'>) {
  const { t } = useTranslation();
  const { stage, version } = settings;

  // On SQLite, no live event tells of a role granted from the command line.
  useEffect(() => {
    void refreshUser();
  }, []);

  return (
    <Screen header={<Header title={t('common.profile')} />}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <OwnAccount>{user => <OwnProfile user={user} />}</OwnAccount>
        <Button
          variant="link"
          label={t('account.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <AppText variant="hint" tone="muted" align="center">
          {t(`account.profile.version.${stage}`, { version })}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

function OwnProfile({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Identity user={user} />
      <Section>
        <ListRow
          icon={Posts}
          title={t('posting.tab.myPosts')}
          onPress={() => navigation.navigate('MyPosts')}
        />
        <HomeAreaRow user={user} />
        <ListRow
          icon={Block}
          title={t('account.profile.blocked')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        {user.role === 'admin' && (
          <ListRow
            icon={Gavel}
            title={t('account.profile.moderation')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </Section>
      <Section title={t('account.notifications.title')}>
        <NotificationSwitches user={user} />
      </Section>
      <Section title={t('account.profile.account')}>
        <AccountActions user={user} />
      </Section>
    </>
  );
}

function Identity({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.identity}>
      <Avatar name={user.displayName} url={user.avatarUrl} size={80} />
      <View style={styles.names}>
        <AppText variant="title" align="center">
          {user.displayName}
        </AppText>
        <AppText tone="muted" align="center">
          {user.email}
        </AppText>
      </View>
      {user.status === 'active' && (
        <Button
          compact
          variant="outline"
          label={t('account.edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: SPACE.page },
  identity: { alignItems: 'center', gap: 12, paddingBottom: SPACE.page },
  names: { alignSelf: 'stretch', gap: 2 },
});
