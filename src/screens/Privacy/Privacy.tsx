import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PrivacyScreen() {
  return <Screen header={<Header title="Privacy" />} />;
}
