import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MyPostsScreen() {
  return <Screen header={<Header title="MyPosts" />} />;
}
