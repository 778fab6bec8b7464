export interface FileDownloadOptions {
  signal: AbortSignal;
  /** Receives the number of bytes of this file that have arrived so far. */
  onProgress: (byteCount: number) => void;
}

/** The files of downloaded skins. Paths are relative to one root, with "/" as the separator. */
export interface SkinFileStorage {
  /** Creates missing directories and overwrites. Rejects on an HTTP status other than 2xx. */
  downloadFile: (url: string, path: string, options: FileDownloadOptions) => Promise<void>;
  readBytes: (path: string) => Promise<Uint8Array>;
  /** Returns the URL of a file or a directory, without a trailing slash. */
  getUrl: (path: string) => Promise<string>;
  /** Returns the names of the root's directories. */
  listDirectories: () => Promise<string[]>;
  /** Deletes a directory with its contents, if it exists. */
  deleteDirectory: (name: string) => Promise<void>;
}
