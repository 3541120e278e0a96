import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EditProfileScreen() {
  return <Screen header={<Header title="EditProfile" />} />;
}
