import { useCallback } from "react";

import { showErrorToast } from "@/src/components/common/toast";
import { COMMON_STRINGS } from "@/src/constant/strings";
import { useServices } from "@/src/services/ServicesContext";
import type { Settings } from "@/src/services/types/settings.types";

/** Returns a function that applies `changes` at once, and shows a toast if storing them fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useServices();

  return useCallback(
    (changes) => {
      settings.updateSettings(changes).catch(() => showErrorToast(COMMON_STRINGS.settingNotSaved));
    },
    [settings],
  );
}
