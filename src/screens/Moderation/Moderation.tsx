import Shield from '@material-design-icons/svg/outlined/shield.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { safetyApi } from '#domain/api/safety';
import { AccountOnly } from '../../components/account/AccountOnly';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { usePagedQuery } from '../../libs/queries/api-queries';
import { useUser } from '../../libs/session/session';
import { ReportCard } from './ReportCard';

const STATUSES = ['open', 'actioned'] as const;

export function ModerationScreen() {
  const { t } = useTranslation();
  const isModerator = useUser()?.role === 'admin';
  const refusal = {
    icon: Shield,
    title: t('safety.moderation.adminsOnly'),
    hint: t('safety.moderation.adminsOnlyHint'),
  };
  return (
    <Screen header={<Header title={t('safety.moderation.title')} />}>
      <AccountOnly {...refusal}>
        {isModerator ? <Queue /> : <EmptyState {...refusal} />}
      </AccountOnly>
    </Screen>
  );
}

function Queue() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('open');
  const reports = usePagedQuery(safetyApi.listReports, { query: { status } });
  const tabs = STATUSES.map(value => ({
    value,
    label: t(`safety.moderation.tabs.${value}`),
  }));

  return (
    <>
      <UnderlineTabs tabs={tabs} value={status} onChange={setStatus} />
      <PagedList
        key={status}
        query={reports}
        gap={12}
        renderRow={report => <ReportCard report={report} />}
        empty={
          <EmptyState
            icon={Shield}
            title={t(`safety.moderation.empty.${status}`)}
            hint={t(`safety.moderation.emptyHint.${status}`)}
          />
        }
      />
    </>
  );
}
