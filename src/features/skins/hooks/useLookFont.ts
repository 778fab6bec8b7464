import { loadAsync } from "expo-font";
import { useEffect } from "react";

import { FONT_FAMILIES } from "@/src/constant/theme";
import { useStoreSelector } from "@/src/hooks/useStore";
import { createStore } from "@/src/utils/store";

import type { InstalledLook } from "../catalog/skinLibrary.types";
import type { ControlFont } from "../types/skin.types";

const FALLBACK_FONT: ControlFont = { family: FONT_FAMILIES.bold, sizeScale: 1 };

/** Fonts are registered per process, so this state is too. */
const loadedFamilies = createStore<ReadonlySet<string>>(new Set());

/** Loads one of `look`'s fonts. Returns the app's own font until then, and without a look. */
export function useLookFont(
  look: InstalledLook | undefined,
  role: "displayFont" | "bodyFont",
): ControlFont {
  const font = look?.controls[role];
  const isLoaded = useStoreSelector(loadedFamilies, (families) => families.has(font?.family ?? ""));

  useEffect(() => {
    const source = font && look?.loadFonts()[font.family];
    if (isLoaded || !font || source === undefined) return;
    loadAsync(font.family, source).then(
      () => loadedFamilies.setState(new Set([...loadedFamilies.getState(), font.family])),
      // Text stays in the fallback font, and the next mount retries.
      () => undefined,
    );
  }, [isLoaded, font, look]);

  return isLoaded && font ? font : FALLBACK_FONT;
}
