import './no-eval';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { fetchAllAhead } from '../src/components/on-demand.web';
import { startCrashReports } from '../src/services/crash-reports.service';

const PRESSED_BY_SPACE =
  '[role=checkbox], [role=radio], [role=switch], [role=tab]';

async function prepareForOffline() {
  await fetchAllAhead();
  // Absent on a plain-HTTP address other than localhost.
  if (import.meta.env.PROD && 'serviceWorker' in navigator) {
    await navigator.serviceWorker.register('/sw.js');
  }
}

/** react-native-web answers the space bar on buttons only. */
function pressWithSpace(event: KeyboardEvent) {
  const { key, target } = event;
  if (
    key === ' ' &&
    target instanceof HTMLElement &&
    target.matches(PRESSED_BY_SPACE)
  ) {
    event.preventDefault();
    target.click();
  }
}

startCrashReports();
document.addEventListener('keydown', pressWithSpace);

const root = document.getElementById('root');
if (root) {
  createRoot(root).render(<App />);
  void prepareForOffline();
}
