import type { Breadcrumb, BrowserOptions } from '@sentry/browser';

export interface SentrySdk {
  captureException(error: unknown): void;
  addBreadcrumb(crumb: Breadcrumb): void;
}

type SharedOptions = Pick<
  BrowserOptions,
  | 'dsn'
  | 'release'
  | 'sendDefaultPii'
  | 'sendClientReports'
  | 'beforeBreadcrumb'
  | 'beforeSend'
>;

export type LoadSentry = (
  options: SharedOptions,
  onReady: (sdk: SentrySdk) => void,
) => void;
