import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import type { CrashReporter } from '../crashReporter';

/**
 * Keeps each error's type and stack. Messages go, because a database or HTTP error quotes its
 * parameters, which are trip content or an email address.
 */
function removeUserData(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    exception: {
      values: event.exception?.values?.map(exception => ({ ...exception, value: '[removed]' })),
    },
    breadcrumbs: undefined,
    extra: undefined,
    message: undefined,
    request: undefined,
    user: undefined,
  };
}

/** Without a `dsn`, Sentry is not started and nothing is reported. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: () => {} };
  }

  init({
    dsn,
    // The native SDKs store undelivered events on disk and bypass `beforeSend`. The JavaScript
    // transport drops an event that it cannot deliver.
    enableNative: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    sendDefaultPii: false,
    beforeSend: removeUserData,
  });

  return {
    reportError(error, operation) {
      captureException(error, { tags: { operation } });
    },
  };
}
