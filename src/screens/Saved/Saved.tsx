import { TabHeader } from '../../components/TabHeader';
import { Screen } from '../../components/Screen';

export function SavedScreen() {
  return <Screen header={<TabHeader title="Saved" />} />;
}
