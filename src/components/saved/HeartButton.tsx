import Heart from '@material-design-icons/svg/filled/favorite.svg';
import HeartOutline from '@material-design-icons/svg/filled/favorite_border.svg';
import { useTranslation } from 'react-i18next';
import type { FavoriteType } from '#domain/api/saved';
import type { ItemCard } from '#domain/item';
import type { SaleCard } from '#domain/sale';
import { hearts } from '../../libs/saved/marks';
import { useMark } from '../../libs/saved/useMarks';
import { IconButton, type IconButtonProps } from '../IconButton';

const TONES = {
  onPage: { on: 'brandIcon', off: 'soft' },
  overPhoto: { on: 'fresh', off: 'onScrim' },
} as const;

interface Props extends Pick<IconButtonProps, 'variant' | 'style'> {
  targetType: FavoriteType;
  target: SaleCard | ItemCard;
}

export function HeartButton({ targetType, target, ...button }: Props) {
  const { t } = useTranslation();
  const { isOn, toggle } = useMark(hearts[targetType], target, target.favorite);
  const tones = button.variant === 'overPhoto' ? TONES.overPhoto : TONES.onPage;
  return (
    <IconButton
      {...button}
      icon={isOn ? Heart : HeartOutline}
      tone={isOn ? tones.on : tones.off}
      label={t(isOn ? 'market.unsave' : 'market.save', { title: target.title })}
      onPress={toggle}
    />
  );
}
