import { createStore, type ReadableStore } from "@/src/utils/store";

import { NO_ENTITLEMENT } from "./createPurchases";
import { PurchaseError, type PurchaseErrorCode } from "./purchaseError";
import { memoizePerServices } from "../memoizePerServices";
import type { Entitlement } from "../types/purchases.types";
import type { Services } from "../types/services.types";

/** `setTimeout` overflows after 24 days and ignores changes of the clock, so expiry is polled. */
const MAX_EXPIRY_TIMER_MS = 60 * 60 * 1000;

export type PurchaseOutcome = "purchased" | "restored" | "nothingToRestore" | PurchaseErrorCode;

export interface EntitlementController {
  /** The entitlement in force: an expired plan reads as no plan. */
  entitlement: ReadableStore<Entitlement>;
  /** Resolves once the stored entitlement has been read. */
  waitUntilLoaded: () => Promise<void>;
  /** Never rejects. */
  buyProduct: (productId: string) => Promise<PurchaseOutcome>;
  /** Never rejects. Also runs at launch, on return to the app, on reconnection and at expiry. */
  restorePurchases: () => Promise<PurchaseOutcome>;
}

function getErrorCode(error: unknown): PurchaseErrorCode {
  return error instanceof PurchaseError ? error.code : "unreachable";
}

export function createEntitlementController({
  purchases,
  clock,
  deviceStatus,
}: Pick<Services, "purchases" | "clock" | "deviceStatus">): EntitlementController {
  const entitlement = createStore(NO_ENTITLEMENT);
  let lastAnswer = NO_ENTITLEMENT;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function publishEntitlement(answer: Entitlement) {
    lastAnswer = answer;
    clearTimeout(expiryTimer);
    const remainingMs = (answer.expiresAt ?? Infinity) - clock.getTime();
    const isExpired = remainingMs <= 0;
    entitlement.setState(isExpired ? { ...NO_ENTITLEMENT, checkedAt: answer.checkedAt } : answer);

    if (answer.expiresAt !== undefined && !isExpired) {
      expiryTimer = setTimeout(handleExpiryTimer, Math.min(remainingMs, MAX_EXPIRY_TIMER_MS));
    }
  }

  function handleExpiryTimer() {
    publishEntitlement(lastAnswer);
    // The plan may have been renewed.
    if (!entitlement.getState().pro) void restorePurchases();
  }

  const loading = purchases.getCurrentEntitlement().then(publishEntitlement);

  async function restorePurchases(): Promise<PurchaseOutcome> {
    await loading;
    publishEntitlement(lastAnswer);
    try {
      publishEntitlement(await purchases.restorePurchases());
      return entitlement.getState().pro ? "restored" : "nothingToRestore";
    } catch (error) {
      return getErrorCode(error);
    }
  }

  async function buyProduct(productId: string): Promise<PurchaseOutcome> {
    await loading;
    try {
      publishEntitlement(await purchases.buyProduct(productId));
      return "purchased";
    } catch (error) {
      const code = getErrorCode(error);
      if (code === "alreadyOwned") await restorePurchases();
      return code;
    }
  }

  function checkInForeground() {
    if (deviceStatus.isForeground.getState()) void restorePurchases();
  }

  deviceStatus.isForeground.subscribe(checkInForeground);
  deviceStatus.isOnline.subscribe(() => deviceStatus.isOnline.getState() && checkInForeground());
  checkInForeground();

  return { entitlement, waitUntilLoaded: () => loading, buyProduct, restorePurchases };
}

export const getEntitlementController = memoizePerServices(createEntitlementController);
