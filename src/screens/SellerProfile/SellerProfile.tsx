import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SellerProfileScreen() {
  return <Screen header={<Header title="SellerProfile" />} />;
}
