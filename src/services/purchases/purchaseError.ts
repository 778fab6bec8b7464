export type PurchaseErrorCode =
  | "cancelled"
  /** The payment awaits an approval, such as a parent's or a bank's. */
  | "pending"
  | "refused"
  | "unreachable"
  | "alreadyOwned";

export class PurchaseError extends Error {
  readonly code: PurchaseErrorCode;

  constructor(code: PurchaseErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "PurchaseError";
    this.code = code;
  }
}
