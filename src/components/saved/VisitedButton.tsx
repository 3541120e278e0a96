import Check from '@material-design-icons/svg/filled/check.svg';
import { useTranslation } from 'react-i18next';
import type { SaleCard } from '#domain/sale';
import { visits } from '../../libs/saved/marks';
import { useMark } from '../../libs/saved/useMarks';
import { Button } from '../Button';

interface Props {
  sale: Pick<SaleCard, 'id' | 'visited'>;
}

export function VisitedButton({ sale }: Props) {
  const { t } = useTranslation();
  const { isOn, toggle } = useMark(visits, { id: sale.id }, sale.visited);
  return (
    <Button
      compact
      variant={isOn ? 'action' : 'outline'}
      icon={Check}
      label={t(isOn ? 'market.visited' : 'market.markVisited')}
      onPress={toggle}
    />
  );
}
