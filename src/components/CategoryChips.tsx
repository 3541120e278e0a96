import furniture from '@material-design-icons/svg/filled/chair.svg';
import clothing from '@material-design-icons/svg/filled/checkroom.svg';
import electronics from '@material-design-icons/svg/filled/devices.svg';
import tools from '@material-design-icons/svg/filled/handyman.svg';
import home from '@material-design-icons/svg/filled/home.svg';
import books from '@material-design-icons/svg/filled/menu_book.svg';
import vintage from '@material-design-icons/svg/filled/radio.svg';
import other from '@material-design-icons/svg/filled/sell.svg';
import sports from '@material-design-icons/svg/filled/sports_basketball.svg';
import kids from '@material-design-icons/svg/filled/toys.svg';
import { useTranslation } from 'react-i18next';
import { CATEGORIES, type Category } from '#domain/categories';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

/** The same as on the map's markers, which scripts/draw-markers.ts draws. */
const ICONS = {
  furniture,
  vintage,
  tools,
  kids,
  clothing,
  electronics,
  books,
  home,
  sports,
  other,
};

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
          icon={onChange && ICONS[category]}
          label={t(`common.categories.${category}`)}
          selected={onChange && value.includes(category)}
          onPress={onChange && (() => onChange(toggled(category)))}
        />
      ))}
    </ChipGroup>
  );
}
