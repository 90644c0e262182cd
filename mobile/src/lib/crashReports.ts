import { settings } from '../config/settings';
import { appVersion } from '../device/appInfo';
import { loadSentry } from '../device/sentry';
import type { SentrySdk } from '../device/sentry.types';

let sentry: SentrySdk | undefined;

const FAILED_REQUEST = 'failed-request';

// Emails, signed tokens, file signatures, and numbers precise enough to be a position.
const PERSONAL = /[^\s@]+@[^\s@]+|eyJ[\w.-]+|\?\S+|-?\d+\.\d{3,}/g;

export function startCrashReports(): void {
  if (!settings.sentryDsn) {
    return;
  }
  loadSentry(
    {
      dsn: settings.sentryDsn,
      release: `park-guide@${appVersion()}`,
      sendDefaultPii: false,
      sendClientReports: false,
      beforeBreadcrumb: crumb =>
        crumb.category === FAILED_REQUEST ? crumb : null,
      beforeSend(event) {
        for (const thrown of event.exception?.values ?? []) {
          thrown.value = thrown.value?.replace(PERSONAL, '[removed]');
        }
        return {
          ...event,
          user: undefined,
          request: undefined,
          extra: undefined,
        };
      },
    },
    sdk => (sentry = sdk),
  );
}

export const reportCrash = (error: unknown) => sentry?.captureException(error);

export const noteFailedRequest = (
  method: string,
  path: string,
  status: number,
) =>
  sentry?.addBreadcrumb({
    category: FAILED_REQUEST,
    level: 'warning',
    // Only the resource: a marker's code would tell where the visitor stands.
    data: { method, resource: path.split(/[/?]/)[1], status },
  });
