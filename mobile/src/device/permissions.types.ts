export type PermissionName = 'camera' | 'location';

/** `denied` may be asked again; `blocked` changes only in the settings. */
export type PermissionAnswer =
  'unasked' | 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionAnswer>;
  request(name: PermissionName): Promise<PermissionAnswer>;
  /** Reports changes made while the app stays in front. Returns the way to stop. */
  onChange?(listener: () => void): () => void;
  /** Whether AR Scan asks for the camera as it opens, without waiting for a tap. */
  asksAtOnce?: boolean;
  /** Absent where the app cannot open the settings. */
  openSettings?(): Promise<void>;
}
