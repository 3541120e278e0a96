import { TabHeader } from '../../components/TabHeader';
import { Screen } from '../../components/Screen';

export function InboxScreen() {
  return <Screen header={<TabHeader title="Inbox" />} />;
}
