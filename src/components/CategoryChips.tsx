import { useTranslation } from 'react-i18next';
import { CATEGORIES, type Category } from '#domain/categories';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

interface Props {
  value: readonly Category[];
  /** With it, every category is offered; without, `value` is only shown. */
  onChange?: (value: Category[]) => void;
  label?: string;
  error?: string;
}

export function CategoryChips({ value, onChange, label, error }: Props) {
  const { t } = useTranslation();

  const toggled = (category: Category) =>
    value.includes(category)
      ? value.filter(chosen => chosen !== category)
      : [...value, category];

  return (
    <ChipGroup label={label} error={error}>
      {(onChange ? CATEGORIES : value).map(category => (
        <Chip
          key={category}
          label={t(`common.categories.${category}`)}
          selected={onChange && value.includes(category)}
          onPress={onChange && (() => onChange(toggled(category)))}
        />
      ))}
    </ChipGroup>
  );
}
