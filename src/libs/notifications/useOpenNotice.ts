import { useLinkTo } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useCallback } from 'react';
import { idSchema } from '#domain/fields';
import { markNotificationsRead } from './useNotifications';

/** Follows a notice's link, and marks the notifications that lead there as read. */
export function useOpenNotice(): (link: string) => void {
  const linkTo = useLinkTo();
  return useCallback(
    link => {
      linkTo(link);
      const refId = idSchema.safeParse(link.split('/').pop()).data;
      if (refId) {
        // Offline they stay unread, which is no reason to interrupt.
        markNotificationsRead(refId).catch(noop);
      }
    },
    [linkTo],
  );
}
