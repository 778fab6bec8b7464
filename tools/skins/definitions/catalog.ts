import type { SkinDefinition } from "../skin.types";
import { patchwork } from "./patchwork";

/** The skins that the app downloads from the map data. */
export const CATALOG_DEFINITIONS: readonly SkinDefinition[] = [patchwork];
