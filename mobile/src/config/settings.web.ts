import type { Settings } from './settings.types';

export const settings: Settings = {
  apiUrl: window.location.origin,
  sentryDsn: import.meta.env.SENTRY_DSN ?? '',
  hasGoogleMapsKey: false,
};
