import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ResetPasswordScreen() {
  return <Screen header={<Header title="ResetPassword" />} />;
}
