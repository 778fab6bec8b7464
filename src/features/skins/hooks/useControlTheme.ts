import { useMemo } from "react";
import type { ViewStyle } from "react-native";

import { FONT_FAMILIES } from "@/src/constant/theme";

import { useActiveLook } from "./useActiveLook";
import { useLookFonts } from "./useLookFonts";
import type { BundledLook, ControlFont, ControlTheme } from "../types/skin.types";

const FALLBACK_FONT: ControlFont = { family: FONT_FAMILIES.bold, sizeScale: 1 };

/** Returns `look`'s control theme. Both fonts are the app's own until the look's have loaded. */
export function useLookControlTheme(look: BundledLook): ControlTheme {
  const areFontsLoaded = useLookFonts(look);

  return useMemo(
    () =>
      areFontsLoaded
        ? look.controls
        : { ...look.controls, displayFont: FALLBACK_FONT, bodyFont: FALLBACK_FONT },
    [areFontsLoaded, look],
  );
}

/** Returns the colors and fonts of the controls that float over the map. */
export function useControlTheme(): ControlTheme {
  return useLookControlTheme(useActiveLook().look);
}

/** Returns the fill, border and shadow that every floating control shares. */
export function getSurfaceStyle(theme: ControlTheme): ViewStyle {
  const { surfaceColor, borderColor, borderWidth, boxShadow } = theme;
  return { backgroundColor: surfaceColor, borderColor, borderWidth, boxShadow };
}
