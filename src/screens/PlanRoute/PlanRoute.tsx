import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PlanRouteScreen() {
  return <Screen header={<Header title="PlanRoute" />} />;
}
