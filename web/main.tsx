import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { fetchAllAhead } from '../src/components/on-demand.web';
import { startCrashReports } from '../src/services/crash-reports.service';

/** Leaves the connection to the first screen for a moment. */
const HEAD_START_MS = 1000;

async function prepareForOffline() {
  await fetchAllAhead();
  // Absent on a plain-HTTP address other than localhost.
  if (import.meta.env.PROD && 'serviceWorker' in navigator) {
    await navigator.serviceWorker.register('/sw.js');
  }
}

startCrashReports();

const root = document.getElementById('root');
if (root) {
  createRoot(root).render(<App />);
  setTimeout(prepareForOffline, HEAD_START_MS);
}
