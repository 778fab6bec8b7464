import { useCallback, useRef, useState } from "react";

import { useAsyncResult } from "@/src/hooks/useAsyncResult";
import { useEntitlement } from "@/src/hooks/useEntitlement";
import {
  getEntitlementController,
  type PurchaseOutcome,
} from "@/src/services/purchases/entitlementController";
import { PurchaseError } from "@/src/services/purchases/purchaseError";
import { useServices } from "@/src/services/ServicesContext";
import type { Product, Purchases } from "@/src/services/types/purchases.types";

type Action = "buy" | "restore";

export type Paywall = ReturnType<typeof usePaywall>;

/** Returns the lifetime plan first. A store can answer with no products while it is misconfigured. */
async function loadProducts(purchases: Purchases): Promise<Product[]> {
  const products = await purchases.getProducts();
  if (products.length === 0) throw new PurchaseError("unreachable", "The store has no products.");
  return [...products].sort((first, second) => first.plan.localeCompare(second.plan));
}

export function usePaywall() {
  const services = useServices();
  const controller = getEntitlementController(services);
  const entitlement = useEntitlement();
  const [products, reloadProducts] = useAsyncResult(
    useCallback(() => loadProducts(services.purchases), [services]),
  );
  const [selectedProductId, selectProduct] = useState<string>();
  const [runningAction, setRunningAction] = useState<Action | null>(null);
  const [result, setResult] = useState<{ outcome: PurchaseOutcome; pro: boolean } | null>(null);
  // State would let a second press through before the next render.
  const isRunningRef = useRef(false);

  const availableProducts = products.status === "ready" ? products.value : [];
  const selectedProduct =
    availableProducts.find(({ id }) => id === selectedProductId) ?? availableProducts.at(0);

  async function runAction(action: Action, request: () => Promise<PurchaseOutcome>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setResult(null);
    setRunningAction(action);
    const outcome = await request();
    setResult({ outcome, pro: controller.entitlement.getState().pro });
    setRunningAction(null);
    isRunningRef.current = false;
  }

  return {
    entitlement,
    products,
    selectedProduct,
    runningAction,
    /** How the last action ended, while that still describes the entitlement. */
    outcome: result?.pro === entitlement.pro ? result.outcome : null,
    reloadProducts() {
      setResult(null);
      reloadProducts();
    },
    selectProduct,
    buySelectedProduct() {
      if (selectedProduct) void runAction("buy", () => controller.buyProduct(selectedProduct.id));
    },
    restorePurchases: () => void runAction("restore", controller.restorePurchases),
  };
}
