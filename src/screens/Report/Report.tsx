import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ReportScreen() {
  return <Screen header={<Header title="Report" />} />;
}
