import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SaleFormScreen() {
  return <Screen header={<Header title="SaleForm" />} />;
}
