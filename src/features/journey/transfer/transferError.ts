export type TransferErrorCode =
  "wrongType" | "damaged" | "newerVersion" | "tooLarge" | "empty" | "noUsablePoints";

interface TransferErrorDetails {
  /** The size limit that the file exceeds. */
  maxByteCount?: number;
  /** The line of a GPX file at which parsing stopped, from 1. */
  lineNumber?: number;
  /** The latitude, longitude or time on that line that does not parse. */
  invalidValue?: string;
}

/** A file that a restore or an import refuses. */
export class TransferError extends Error {
  constructor(
    readonly code: TransferErrorCode,
    message: string,
    readonly details: TransferErrorDetails = {},
  ) {
    super(message);
    this.name = "TransferError";
  }
}
