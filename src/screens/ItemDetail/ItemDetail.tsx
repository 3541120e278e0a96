import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ItemDetailScreen() {
  return <Screen header={<Header title="ItemDetail" />} />;
}
