import Flag from '@material-design-icons/svg/outlined/flag.svg';
import { useTranslation } from 'react-i18next';
import { reportTargetSchema } from '#domain/report';
import { AccountOnly } from '../../components/account/AccountOnly';
import { GoneState } from '../../components/GoneState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { StackProps } from '../../types/navigation.types';
import { ReportForm } from './ReportForm';

export function ReportScreen({ route }: StackProps<'Report'>) {
  const { t } = useTranslation();
  // A link can hold anything.
  const target = reportTargetSchema.safeParse(route.params).data;
  const title = target
    ? t(`safety.report.titles.${target.targetType}`)
    : t('safety.report.action');

  return (
    <Screen header={<Header title={title} />}>
      <AccountOnly
        icon={Flag}
        title={t('safety.report.guest')}
        hint={t('safety.report.hint')}
      >
        {target ? <ReportForm target={target} /> : <GoneState />}
      </AccountOnly>
    </Screen>
  );
}
