import Account from '@material-design-icons/svg/filled/account_circle.svg';
import Flag from '@material-design-icons/svg/outlined/flag.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBadgeCounts } from '../libs/chat/useBadgeCounts';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { Logo } from './Logo';

interface Props {
  title: string;
  /** One more icon button, before Profile. */
  action?: ReactNode;
}

export function TabHeader({ title, action }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reports } = useBadgeCounts();
  return (
    <Header
      title={title}
      left={
        <View style={styles.left}>
          <Logo />
          {reports > 0 && (
            <IconButton
              icon={Flag}
              tone="muted"
              label={t('common.openReports')}
              count={reports}
              onPress={() => navigation.navigate('Moderation')}
            />
          )}
        </View>
      }
      right={
        <>
          {action}
          <IconButton
            icon={Account}
            size={28}
            tone="muted"
            label={t('common.profile')}
            onPress={() => navigation.navigate('Profile')}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  left: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 8 },
});
