export type PaidPlan = "lifetime" | "yearly";

export interface Product {
  id: string;
  plan: PaidPlan;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
}

export interface Entitlement {
  pro: boolean;
  plan: PaidPlan | "none";
  /** Epoch milliseconds; only a yearly plan has one. */
  expiresAt?: number;
  /** When the store last answered, in epoch milliseconds; 0 if it never has. */
  checkedAt: number;
}

/** The first three methods reject with a `PurchaseError`, and then change nothing. */
export interface Purchases {
  getProducts: () => Promise<Product[]>;
  buyProduct: (productId: string) => Promise<Entitlement>;
  restorePurchases: () => Promise<Entitlement>;
  /** Reads the stored entitlement, and does not contact the store. */
  getCurrentEntitlement: () => Promise<Entitlement>;
}

export type OwnedPlan = { plan: "lifetime" } | { plan: "yearly"; expiresAt: number };

/** The part of `Purchases` that a billing library implements. Rejects with a `PurchaseError`. */
export interface BillingStore {
  getProducts: () => Promise<Product[]>;
  /** Resolves once the store has verified the payment. */
  buyProduct: (productId: string) => Promise<OwnedPlan>;
  /** Resolves with null when the store account owns nothing. Must not show a prompt. */
  getOwnedPlan: () => Promise<OwnedPlan | null>;
}
