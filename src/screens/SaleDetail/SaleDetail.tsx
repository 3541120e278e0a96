import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SaleDetailScreen() {
  return <Screen header={<Header title="SaleDetail" />} />;
}
