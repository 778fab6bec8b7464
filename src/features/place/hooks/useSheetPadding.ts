import { useMemo, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MapPadding } from "@/src/services/types/mapView.types";

/** Leaves room for a pin, which extends upward from its position. */
const TOP_CLEARANCE = 48;
/** Leaves room for the attribution and half of the puck. */
const BOTTOM_CLEARANCE = 48;
const SIDE_CLEARANCE = 48;

/**
 * Returns the camera padding that keeps content between an optional `MapTopBar` and a sheet. It is
 * null until the sheet has reported its height to `setSheetHeight`.
 */
export function useSheetPadding() {
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState<number | null>(null);
  const [topBarHeight, setTopBarHeight] = useState(0);

  const padding = useMemo<MapPadding | null>(() => {
    if (sheetHeight === null) return null;
    return {
      top: insets.top + topBarHeight + TOP_CLEARANCE,
      bottom: sheetHeight + BOTTOM_CLEARANCE,
      left: SIDE_CLEARANCE,
      right: SIDE_CLEARANCE,
    };
  }, [topBarHeight, insets.top, sheetHeight]);

  return { padding, setSheetHeight, setTopBarHeight };
}
