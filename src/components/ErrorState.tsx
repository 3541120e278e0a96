import CloudOff from '@material-design-icons/svg/outlined/cloud_off.svg';
import Warning from '@material-design-icons/svg/outlined/error_outline.svg';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface Props {
  cause: 'offline' | 'failed';
  onRetry: () => void;
}

export function ErrorState({ cause, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={cause === 'offline' ? CloudOff : Warning}
      title={t(`common.${cause}.title`)}
      hint={t(`common.${cause}.hint`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
