export type TransferErrorCode = "wrongType" | "damaged" | "newerVersion" | "tooLarge" | "empty";

/** A file that a restore or an import refuses. */
export class TransferError extends Error {
  constructor(
    readonly code: TransferErrorCode,
    message: string,
    /** The size limit that the file exceeds, when `code` is "tooLarge". */
    readonly maxByteCount?: number,
  ) {
    super(message);
    this.name = "TransferError";
  }
}
