import PriceTag from '@material-design-icons/svg/filled/sell.svg';
import { Icon } from './Icon';

export function Logo({ size = 26 }: { size?: number }) {
  return <Icon source={PriceTag} size={size} tone="brand" />;
}
