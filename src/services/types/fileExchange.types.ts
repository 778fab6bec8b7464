export interface PickedFile {
  byteCount: number;
  /** `offset + length` must not exceed `byteCount`. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** The system's file picker and share sheet. */
export interface FileExchange {
  /** Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Resolves with false when the platform reports that the user cancelled. */
  shareFile: (file: OutgoingFile) => Promise<boolean>;
  /** Deletes the copies that `pickFile` and `shareFile` made. Picked files become unreadable. */
  deleteTemporaryFiles: () => void;
}
