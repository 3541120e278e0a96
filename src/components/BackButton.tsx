import Chevron from '@material-design-icons/svg/filled/chevron_left.svg';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../libs/hooks/useGoBack';
import { IconButton, type IconButtonProps } from './IconButton';

export function BackButton({ variant }: Pick<IconButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton
      icon={Chevron}
      size={30}
      label={t('common.back')}
      variant={variant}
      onPress={goBack}
    />
  );
}
