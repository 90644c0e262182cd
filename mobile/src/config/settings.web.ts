import type { Settings } from './settings.types';

export const settings: Settings = {
  apiUrl: window.location.origin,
  sentryDsn: decodeURIComponent(
    document.querySelector<HTMLMetaElement>('[name=sentry-dsn]')!.content,
  ),
  hasGoogleMapsKey: false,
};
