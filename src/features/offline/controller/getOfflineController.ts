import { showToast } from "@/src/components/common/toast";
import { memoizePerServices } from "@/src/services/memoizePerServices";

import { createOfflineController } from "./createOfflineController";
import { OFFLINE_STRINGS } from "../constants/strings";

export const getOfflineController = memoizePerServices((services) => {
  const controller = createOfflineController(services, {
    onRegionReady: ({ name }) =>
      showToast({ message: OFFLINE_STRINGS.formatReadyToast(name), icon: "checkmark-circle" }),
  });
  // The Offline screen loads again, and shows the error.
  controller.loadRegions().catch(() => undefined);
  return controller;
});
