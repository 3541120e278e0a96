import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { threadInView } from '../../libs/chat/threads';
import { onSocketReady, sendFrame } from '../../services/socket.service';

const isInForeground = () => focusManager.isFocused();

/** Marks a thread read while it is in view, and again as messages arrive. */
export function useMarkRead(threadId: string, latestReceivedId?: string): void {
  const isOnTop = useIsFocused();
  const isAppOpen = useSyncExternalStore(
    focusManager.subscribe,
    isInForeground,
  );
  const isInView = isOnTop && isAppOpen;

  useEffect(() => {
    if (!isInView) {
      return undefined;
    }
    function markRead() {
      if (latestReceivedId) {
        sendFrame({ type: 'thread:read', threadId });
      }
    }
    threadInView.set(threadId);
    markRead();
    const stopRepeating = onSocketReady(markRead);
    return () => {
      stopRepeating();
      threadInView.set(null);
    };
  }, [isInView, threadId, latestReceivedId]);
}
