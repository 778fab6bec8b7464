import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { useMemo } from "react";

import { useServices } from "@/src/services/ServicesContext";

import { getLookStyle } from "../catalog/getLookStyle";
import type { InstalledLook } from "../catalog/skinLibrary.types";

/** Returns `look`'s style with absolute URLs. The object changes only when the look does. */
export function useLookStyle(look: InstalledLook): StyleSpecification {
  const services = useServices();
  return useMemo(() => getLookStyle(services, look), [services, look]);
}
