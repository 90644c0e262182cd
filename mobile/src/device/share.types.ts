export interface SharedFile {
  uri: string;
  name: string;
  type: string;
}

/** Resolves too when the user closes the share sheet without choosing. */
export type ShareFiles = (files: SharedFile[]) => Promise<void>;
