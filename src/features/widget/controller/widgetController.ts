import { getSkinLibrary } from "@/src/features/skins/catalog/skinLibrary";
import { memoizePerServices } from "@/src/services/memoizePerServices";
import type { Services } from "@/src/services/types/services.types";

import { createWidgetController } from "./createWidgetController";

export const getWidgetController = memoizePerServices((services: Services) =>
  createWidgetController(services, getSkinLibrary(services)),
);

/** Deletes the widget's position and images. Rejects when they cannot be deleted. */
export function eraseWidgetData(services: Services): Promise<void> {
  return getWidgetController(services).eraseData();
}
