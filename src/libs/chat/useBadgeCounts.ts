import { notificationsApi, type BadgeCounts } from '#domain/api/notifications';
import { useApiQuery } from '../queries/api-queries';
import { useUser } from '../session/session';

const NONE: BadgeCounts = { messages: 0, notifications: 0, reports: 0 };

export function useBadgeCounts(): BadgeCounts {
  const enabled = useUser() !== null;
  const { data } = useApiQuery(
    notificationsApi.getBadgeCounts,
    {},
    { enabled },
  );
  return data ?? NONE;
}
