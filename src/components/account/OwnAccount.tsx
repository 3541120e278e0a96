import Person from '@material-design-icons/svg/outlined/person.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '#domain/user';
import { useUser } from '../../libs/session/session';
import { AccountOnly } from './AccountOnly';

/** Hands its children the user, or asks a guest to sign in. */
export function OwnAccount({
  children,
}: {
  children: (user: User) => ReactNode;
}) {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <AccountOnly
      icon={Person}
      title={t('account.profile.guestTitle')}
      hint={t('account.signIn.pitch')}
    >
      {user && children(user)}
    </AccountOnly>
  );
}
