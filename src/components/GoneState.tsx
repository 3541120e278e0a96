import SearchOff from '@material-design-icons/svg/outlined/search_off.svg';
import { useTranslation } from 'react-i18next';
import { useGoToTab } from '../libs/hooks/useGoToTab';
import { EmptyState } from './EmptyState';

/** For content that was deleted or hidden; which of the two is never said. */
export function GoneState() {
  const { t } = useTranslation();
  const goToTab = useGoToTab();
  return (
    <EmptyState
      icon={SearchOff}
      title={t('common.gone.title')}
      hint={t('common.gone.hint')}
      action={{ label: t('common.gone.action'), onPress: () => goToTab('Map') }}
    />
  );
}
