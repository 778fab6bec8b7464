import { useMemo } from "react";
import type { ViewStyle } from "react-native";

import { useActiveLook } from "./useActiveLook";
import { useLookFont } from "./useLookFont";
import type { ControlTheme } from "../types/skin.types";

/** Returns the colors and fonts of the controls that float over the map. */
export function useControlTheme(): ControlTheme {
  const { look } = useActiveLook();
  const displayFont = useLookFont(look, "displayFont");
  const bodyFont = useLookFont(look, "bodyFont");

  return useMemo(
    () => ({ ...look.controls, displayFont, bodyFont }),
    [look, displayFont, bodyFont],
  );
}

/** Returns the fill, border and shadow that every floating control shares. */
export function getSurfaceStyle(theme: ControlTheme): ViewStyle {
  const { surfaceColor, borderColor, borderWidth, boxShadow } = theme;
  return { backgroundColor: surfaceColor, borderColor, borderWidth, boxShadow };
}
