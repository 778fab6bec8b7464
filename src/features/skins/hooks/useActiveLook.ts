import { useStore } from "@/src/hooks/useStore";
import { useServices } from "@/src/services/ServicesContext";

import { getSkinLibrary } from "../catalog/skinLibrary";
import type { ActiveLook } from "../catalog/skinLibrary.types";

/** Returns the skin and the look to draw, which is never a locked one. */
export function useActiveLook(): ActiveLook {
  return useStore(getSkinLibrary(useServices()).activeLook);
}
