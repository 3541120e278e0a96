import type { ErrorEvent } from '@sentry/react';
import { settings } from './settings.service';

const PERSONAL_TEXT = [
  /\?[^\s=]+=\S*/g, // a query string
  /[^\s@]{1,64}@[^\s@]+\.\w+/g, // an email address
  /-?\d{1,3}\.\d{3,}/g, // a coordinate
  /Bearer \S+/g,
];

function redact(text: string | undefined) {
  return PERSONAL_TEXT.reduce(
    (rest, pattern) => rest?.replace(pattern, '[removed]'),
    text,
  );
}

/** Leaves what broke, where in the code, on what device and for which user id. */
function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  const exceptions = event.exception?.values?.map(exception => ({
    ...exception,
    value: redact(exception.value),
  }));
  return {
    ...event,
    message: redact(event.message),
    exception: exceptions && { values: exceptions },
    user: event.user && { id: event.user.id },
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
  };
}

export const reportingOptions = {
  dsn: settings.sentryDsn,
  environment: settings.stage,
  sendDefaultPii: false,
  // Breadcrumbs record the URLs that were called and the text that was tapped.
  maxBreadcrumbs: 0,
  beforeSend: withoutPersonalData,
};
