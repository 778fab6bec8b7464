import { useSetting } from "@/src/hooks/useSetting";

import type { BundledLook, BundledSkin } from "../types/skin.types";
import { BUNDLED_SKINS } from "../utils/bundledSkins";

/** Returns the chosen skin and look. An unknown id falls back to the default. */
export function useActiveLook(): { skin: BundledSkin; look: BundledLook } {
  const skinId = useSetting("activeSkinId");
  const lookId = useSetting("activeLookId");
  const skin = BUNDLED_SKINS.find(({ id }) => id === skinId) ?? BUNDLED_SKINS[0];
  return { skin, look: skin.looks.find(({ id }) => id === lookId) ?? skin.looks[0] };
}
