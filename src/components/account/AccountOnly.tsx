import { useNavigation } from '@react-navigation/native';
import { Fragment, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../libs/session/session';
import { EmptyState } from '../EmptyState';

type Prompt = Pick<
  ComponentProps<typeof EmptyState>,
  'icon' | 'title' | 'hint'
>;

/** Shows a guest why to sign in, in place of its children. */
export function AccountOnly({
  children,
  ...prompt
}: Prompt & { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  if (user) {
    return <Fragment key={user.id}>{children}</Fragment>;
  }
  return (
    <EmptyState
      {...prompt}
      action={{
        label: t('account.signIn.title'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
