import { captureException, init, setUser } from '@sentry/react-native';
import { reportingOptions } from './crash-reports.utils';

export { ErrorBoundary as CrashBoundary } from '@sentry/react-native';

/** Without a DSN nothing starts, and the other calls here do nothing. */
export function startCrashReports(): void {
  if (reportingOptions.dsn) {
    init({
      ...reportingOptions,
      // A native crash is sent without passing through `beforeSend`.
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableMemoryIntrospection: false,
      enableAutoSessionTracking: false,
    });
  }
}

export function tagCrashReports(userId: string | undefined): void {
  setUser(userId ? { id: userId } : null);
}

/** For a fault that the app survives but should never meet. */
export function reportFault(error: unknown): void {
  captureException(error);
}
