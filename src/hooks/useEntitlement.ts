import { getEntitlementController } from "@/src/services/purchases/entitlementController";
import { useServices } from "@/src/services/ServicesContext";
import type { Entitlement } from "@/src/services/types/purchases.types";

import { useStore } from "./useStore";

/** Returns the entitlement in force: an expired plan reads as no plan. */
export function useEntitlement(): Entitlement {
  return useStore(getEntitlementController(useServices()).entitlement);
}
