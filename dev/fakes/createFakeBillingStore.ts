import { millisecondsInDay } from "date-fns/constants";

import { PurchaseError } from "@/src/services/purchases/purchaseError";
import type { Clock, KeyValueStorage } from "@/src/services/types/device.types";
import type {
  BillingStore,
  OwnedPlan,
  PaidPlan,
  Product,
} from "@/src/services/types/purchases.types";
import { createStore, type ReadableStore, type Store } from "@/src/utils/store";

const STORAGE_KEY = "dev.storeAccount";
const YEAR_MS = 365 * millisecondsInDay;

const PRODUCTS: Product[] = [
  { id: "pro.lifetime", plan: "lifetime", displayPrice: "€24.99" },
  { id: "pro.yearly", plan: "yearly", displayPrice: "€9.99" },
];

/** "unreachable" fails every request; the others decide how a purchase ends. */
export type FakeStoreBehavior = "granted" | "pending" | "cancelled" | "refused" | "unreachable";

export interface FakeBillingStore extends BillingStore {
  behavior: Store<FakeStoreBehavior>;
  /** Changes the store account without telling the app, like a purchase on another phone. */
  grantPlan: (plan: PaidPlan) => Promise<void>;
  /** Ends the account's plan, like an expiry or a refund. */
  expirePlan: () => Promise<void>;
}

interface Options {
  /** Holds the store account, so that it persists across a restart. */
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  isOnline: ReadableStore<boolean>;
  /** Default: 0, which uses no timer. */
  latencyMs?: number;
}

export function createFakeBillingStore(options: Options): FakeBillingStore {
  const { keyValueStorage, clock, isOnline, latencyMs = 0 } = options;
  const behavior = createStore<FakeStoreBehavior>("granted");

  async function connectToStore() {
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (!isOnline.getState() || behavior.getState() === "unreachable") {
      throw new PurchaseError("unreachable", "The fake store is unreachable.");
    }
  }

  async function readOwnedPlan(): Promise<OwnedPlan | null> {
    const json = await keyValueStorage.getItem(STORAGE_KEY);
    const ownedPlan: OwnedPlan | null = JSON.parse(json ?? "null");
    const isExpired = ownedPlan?.plan === "yearly" && ownedPlan.expiresAt <= clock.getTime();
    return isExpired ? null : ownedPlan;
  }

  async function writeOwnedPlan(plan: PaidPlan): Promise<OwnedPlan> {
    const ownedPlan = plan === "yearly" ? { plan, expiresAt: clock.getTime() + YEAR_MS } : { plan };
    await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(ownedPlan));
    return ownedPlan;
  }

  return {
    behavior,
    grantPlan: async (plan) => void (await writeOwnedPlan(plan)),
    expirePlan: () => keyValueStorage.setItem(STORAGE_KEY, "null"),
    getProducts: () => connectToStore().then(() => PRODUCTS),
    getOwnedPlan: () => connectToStore().then(readOwnedPlan),
    async buyProduct(productId) {
      await connectToStore();
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product) throw new PurchaseError("refused", `Unknown product "${productId}".`);
      if (await readOwnedPlan()) throw new PurchaseError("alreadyOwned", "The account has a plan.");

      const outcome = behavior.getState();
      if (outcome !== "granted") throw new PurchaseError(outcome, `The purchase is ${outcome}.`);
      return writeOwnedPlan(product.plan);
    },
  };
}
