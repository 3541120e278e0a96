import { recheckConnection, watchConnection } from './network.utils';

// In Chrome the library ignores these two, and can miss the network going away.
window.addEventListener('online', recheckConnection);
window.addEventListener('offline', recheckConnection);

export { recheckConnection, watchConnection };
