import { showErrorToast } from "@/src/components/common/toast";
import { COMMON_STRINGS } from "@/src/constant/strings";

import { useLocationPipeline } from "./useLocation";

/** Returns a function that calls `requestLocationAccess`, and shows a toast if that rejects. */
export function useRequestLocationAccess(): () => void {
  const pipeline = useLocationPipeline();

  return () => {
    pipeline
      .requestLocationAccess()
      .catch(() => showErrorToast(COMMON_STRINGS.systemSettingsUnavailable));
  };
}
