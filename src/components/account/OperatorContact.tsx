import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../libs/queries/useServerConfig';
import { AppText } from '../AppText';

export function OperatorContact() {
  const { t } = useTranslation();
  const contact = useServerConfig()?.operatorContact;
  return contact ? (
    <AppText selectable variant="labelStrong">
      {t('account.privacy.operator', { contact })}
    </AppText>
  ) : null;
}
