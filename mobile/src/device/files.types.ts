export interface StoredFile {
  name: string;
  bytes: number;
  /** When it was last opened; in a browser, when it was stored. */
  usedMs: number;
}

/** The device's store of downloaded media. */
export interface Files {
  list(): Promise<StoredFile[]>;
  /** An address that an image or a player can show, or null if the file is not there. */
  open(name: string): Promise<string | null>;
  /** Stores all of the file or none of it, and opens it. */
  download(
    url: string,
    name: string,
    onProgress: (share: number) => void,
  ): Promise<string>;
  remove(name: string): Promise<void>;
  readBase64(uri: string): Promise<string>;
}
