import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ThreadScreen() {
  return <Screen header={<Header title="Thread" />} />;
}
