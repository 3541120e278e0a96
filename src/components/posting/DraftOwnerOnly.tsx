import Lock from '@material-design-icons/svg/outlined/lock.svg';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../libs/session/session';
import { AccountOnly } from '../account/AccountOnly';
import { Header } from '../Header';
import { Screen } from '../Screen';

interface Props {
  title: string;
  children: ReactNode;
}

/**
 * Goes around whatever calls `useDraftForm`. A guest's form carries on through
 * sign-in, but an account's closes with its session, and no other inherits it.
 */
export function DraftOwnerOnly({ title, children }: Props) {
  const { t } = useTranslation();
  const userId = useUser()?.id;
  const [firstOwnerId, setFirstOwnerId] = useState(userId);
  if (userId && !firstOwnerId) {
    setFirstOwnerId(userId);
  }

  if (firstOwnerId && !userId) {
    return (
      <Screen header={<Header title={title} />}>
        <AccountOnly
          icon={Lock}
          title={t('posting.signedOut.title')}
          hint={t('posting.signedOut.hint')}
        >
          {null}
        </AccountOnly>
      </Screen>
    );
  }
  return (
    <Fragment key={userId === firstOwnerId ? 'first' : userId}>
      {children}
    </Fragment>
  );
}
