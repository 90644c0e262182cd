export interface Settings {
  /** The server's address, with no closing slash. */
  apiUrl: string;
  sentryDsn: string;
  hasGoogleMapsKey: boolean;
}
