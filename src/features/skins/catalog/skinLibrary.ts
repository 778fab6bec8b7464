import { memoizePerServices } from "@/src/services/memoizePerServices";
import { getEntitlementController } from "@/src/services/purchases/entitlementController";

import { createSkinLibrary } from "./createSkinLibrary";
import { BUNDLED_SKINS } from "../utils/bundledSkins";

export const getSkinLibrary = memoizePerServices((services) =>
  createSkinLibrary({
    ...services,
    bundledSkins: BUNDLED_SKINS,
    entitlements: getEntitlementController(services),
  }),
);
