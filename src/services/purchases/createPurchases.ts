import { z } from "zod";

import { createSerialQueue } from "@/src/utils/serialQueue";

import type { Clock, KeyValueStorage } from "../types/device.types";
import type { BillingStore, Entitlement, OwnedPlan, Purchases } from "../types/purchases.types";

const STORAGE_KEY = "entitlement.v1";

export const NO_ENTITLEMENT: Entitlement = { pro: false, plan: "none", checkedAt: 0 };

const checkedAt = z.number();
const entitlementSchema = z.discriminatedUnion("plan", [
  z.object({ plan: z.literal("none"), pro: z.literal(false), checkedAt }),
  z.object({ plan: z.literal("lifetime"), pro: z.literal(true), checkedAt }),
  z.object({ plan: z.literal("yearly"), pro: z.literal(true), checkedAt, expiresAt: z.number() }),
]);

interface Dependencies {
  billingStore: BillingStore;
  keyValueStorage: KeyValueStorage;
  clock: Clock;
}

/** Keeps the store's last answer, so that Pro works without a connection. */
export function createPurchases({ billingStore, keyValueStorage, clock }: Dependencies): Purchases {
  // An answer to an earlier request must not overwrite a later purchase.
  const enqueueTask = createSerialQueue();

  async function storeOwnedPlan(ownedPlan: OwnedPlan | null): Promise<Entitlement> {
    const entitlement: Entitlement = {
      ...NO_ENTITLEMENT,
      ...(ownedPlan && { ...ownedPlan, pro: true }),
      checkedAt: clock.getTime(),
    };
    // A failed write must not fail a paid purchase. The next check writes it again.
    await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(entitlement)).catch(() => undefined);
    return entitlement;
  }

  return {
    getProducts: () => billingStore.getProducts(),
    buyProduct: (productId) =>
      enqueueTask(() => billingStore.buyProduct(productId).then(storeOwnedPlan)),
    restorePurchases: () => enqueueTask(() => billingStore.getOwnedPlan().then(storeOwnedPlan)),
    async getCurrentEntitlement() {
      try {
        return entitlementSchema.parse(
          JSON.parse((await keyValueStorage.getItem(STORAGE_KEY)) ?? "null"),
        );
      } catch {
        // Missing or unreadable; the next check replaces it with the store's answer.
        return NO_ENTITLEMENT;
      }
    },
  };
}
