import { captureException, init, setUser } from '@sentry/react';
import { reportingOptions } from './crash-reports.utils';

export { ErrorBoundary as CrashBoundary } from '@sentry/react';

export function startCrashReports(): void {
  // Named in full, so that a build without a DSN leaves the client out.
  if (import.meta.env.VITE_SENTRY_DSN) {
    init({
      ...reportingOptions,
      integrations: all => all.filter(({ name }) => name !== 'BrowserSession'),
    });
  }
}

export function tagCrashReports(userId: string | undefined): void {
  setUser(userId ? { id: userId } : null);
}

export function reportFault(error: unknown): void {
  captureException(error);
}
