import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function OnboardingScreen() {
  return <Screen header={<Header title="Onboarding" />} />;
}
