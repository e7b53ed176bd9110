import { captureException, init, setUser } from '@sentry/react-native';
import type { CrashReports } from '../crash-reports';
import { anonymousEvent } from './logic/anonymous-event';

/** Without a DSN Sentry is never started, and its calls then do nothing. */
export function startCrashReports(dsn: string): CrashReports {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      // Native crashes bypass `beforeSend`, so none of this may be collected at all.
      maxBreadcrumbs: 0,
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableCaptureFailedRequests: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      beforeSend: anonymousEvent,
    });
  }
  return {
    identify: id => setUser(id === null ? null : { id }),
    report: error => captureException(error),
  };
}
