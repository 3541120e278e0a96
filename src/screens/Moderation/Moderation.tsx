import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ModerationScreen() {
  return <Screen header={<Header title="Moderation" />} />;
}
