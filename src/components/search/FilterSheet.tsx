import { useTranslation } from 'react-i18next';
import { Sheet } from '../Sheet';
import { FilterForm } from './filter-form-code';

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function FilterSheet({ visible, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('map.filters.title')} onClose={onClose}>
      <FilterForm onApplied={onClose} />
    </Sheet>
  );
}
