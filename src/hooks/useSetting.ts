import { useServices } from "@/src/services/ServicesContext";
import type { Settings } from "@/src/services/types/settings.types";

import { useStoreSelector } from "./useStore";

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStoreSelector(useServices().settings, (settings) => settings[key]);
}
