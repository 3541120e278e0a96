import NetInfo from '@react-native-community/netinfo';
import { settings } from './settings.service';

type Watcher = (online: boolean) => void;

const watchers = new Set<Watcher>();

// Online means that our own server answers. Left alone, the library would poll
// Google, and on Android take the system's word for it.
NetInfo.configure({
  reachabilityUrl: `${settings.serverUrl}/health`,
  useNativeReachability: false,
  reachabilityTest: async ({ status }) => {
    // The library reports changes only, which would leave standing a false alarm
    // from Android or from a request that timed out.
    const online = status === 204;
    watchers.forEach(watcher => watcher(online));
    return online;
  },
});

/** Reports each finding, so the same one can come twice in a row. */
export function watchConnection(watcher: Watcher): () => void {
  watchers.add(watcher);
  const unsubscribe = NetInfo.addEventListener(state => {
    if (state.isConnected === false || state.isInternetReachable === false) {
      watcher(false);
    }
  });
  return () => {
    watchers.delete(watcher);
    unsubscribe();
  };
}

/** Looks now, as after a failed request or on returning to the app. */
export function recheckConnection(): void {
  void NetInfo.refresh();
}
