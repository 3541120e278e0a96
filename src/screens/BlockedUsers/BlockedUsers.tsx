import Block from '@material-design-icons/svg/outlined/block.svg';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { safetyApi } from '#domain/api/safety';
import type { PublicUser } from '#domain/user';
import { AccountOnly } from '../../components/account/AccountOnly';
import { Button } from '../../components/Button';
import { SellerCard } from '../../components/detail/SellerCard';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { usePagedQuery } from '../../libs/queries/api-queries';
import { unblock } from '../../libs/safety/blocks';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const title = t('safety.blocked.title');
  return (
    <Screen header={<Header title={title} />}>
      <AccountOnly icon={Block} title={title} hint={t('safety.blocked.hint')}>
        <BlockedList />
      </AccountOnly>
    </Screen>
  );
}

function BlockedList() {
  const { t } = useTranslation();
  const blocked = usePagedQuery(safetyApi.listBlockedUsers, { query: {} });
  return (
    <PagedList
      query={blocked}
      renderRow={user => <BlockedRow user={user} />}
      empty={
        <EmptyState
          icon={Block}
          title={t('safety.blocked.empty')}
          hint={t('safety.blocked.hint')}
        />
      }
    />
  );
}

function BlockedRow({ user }: { user: PublicUser }) {
  const { t } = useTranslation();
  const unblocking = useMutation({ mutationFn: unblock });
  const name = user.displayName;
  return (
    <SellerCard
      disabled
      seller={user}
      action={
        <Button
          compact
          variant="outline"
          label={t('safety.blocked.unblock')}
          spokenLabel={t('safety.blocked.unblockNamed', { name })}
          busy={unblocking.isPending}
          onPress={() => unblocking.mutate(user)}
        />
      }
    />
  );
}
