import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function BlockedUsersScreen() {
  return <Screen header={<Header title="BlockedUsers" />} />;
}
