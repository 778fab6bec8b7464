import { loadAsync } from "expo-font";
import { useEffect } from "react";

import { useStoreSelector } from "@/src/hooks/useStore";
import { createStore } from "@/src/utils/store";

import type { BundledLook } from "../types/skin.types";

/** Fonts are registered per process, so this state is too. */
const loadedFamilies = createStore<ReadonlySet<string>>(new Set());

/** Loads the fonts of `look`'s controls, and returns whether text can use them yet. */
export function useLookFonts(look: BundledLook): boolean {
  const { displayFont, bodyFont } = look.controls;
  const areFontsLoaded = useStoreSelector(
    loadedFamilies,
    (families) => families.has(displayFont.family) && families.has(bodyFont.family),
  );

  useEffect(() => {
    if (areFontsLoaded) return;
    const fonts = look.loadFonts();
    loadAsync(fonts).then(
      () => loadedFamilies.setState(new Set([...loadedFamilies.getState(), ...Object.keys(fonts)])),
      // Text stays in the fallback font, and the next mount retries.
      () => undefined,
    );
  }, [areFontsLoaded, look]);

  return areFontsLoaded;
}
