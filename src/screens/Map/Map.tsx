import { TabHeader } from '../../components/TabHeader';
import { Screen } from '../../components/Screen';

export function MapScreen() {
  return <Screen header={<TabHeader title="Map" />} />;
}
