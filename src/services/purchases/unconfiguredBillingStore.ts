import { PurchaseError } from "./purchaseError";
import type { BillingStore } from "../types/purchases.types";

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new PurchaseError("unreachable", "No billing library is configured."));
}

/** The production store until a billing library replaces it; see docs/purchases.md. */
export const unconfiguredBillingStore: BillingStore = {
  getProducts: rejectAsUnreachable,
  buyProduct: rejectAsUnreachable,
  getOwnedPlan: rejectAsUnreachable,
};
