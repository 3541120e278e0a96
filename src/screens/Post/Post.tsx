import { TabHeader } from '../../components/TabHeader';
import { Screen } from '../../components/Screen';

export function PostScreen() {
  return <Screen header={<TabHeader title="Post" />} />;
}
