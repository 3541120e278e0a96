import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ItemFormScreen() {
  return <Screen header={<Header title="ItemForm" />} />;
}
