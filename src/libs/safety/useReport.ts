import { useNavigation } from '@react-navigation/native';
import type { ReportTarget } from '#domain/report';
import { useRequireAccount } from '../session/useRequireAccount';

/** Opens the Report screen, for someone who may send one. */
export function useReport() {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  return async (target: ReportTarget) => {
    if (await requireAccount()) {
      navigation.navigate('Report', target);
    }
  };
}
