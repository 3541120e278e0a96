import { TabHeader } from '../../components/TabHeader';
import { Screen } from '../../components/Screen';

export function ListingsScreen() {
  return <Screen header={<TabHeader title="Listings" />} />;
}
