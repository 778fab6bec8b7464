import { showErrorToast } from "@/src/components/common/toast";
import { useServices } from "@/src/services/ServicesContext";

import { OFFLINE_STRINGS } from "../constants/strings";
import type { OfflineController } from "../controller/createOfflineController";
import { getOfflineController } from "../controller/getOfflineController";

export function useOfflineController(): OfflineController {
  return getOfflineController(useServices());
}

/** Resolves with whether `command` succeeded, and shows a toast when it did not. */
export async function reportFailure(command: Promise<unknown>): Promise<boolean> {
  try {
    await command;
    return true;
  } catch {
    showErrorToast(OFFLINE_STRINGS.commandFailed);
    return false;
  }
}
