import type { SkinDefinition } from "../skin.types";
import { coast } from "./coast";
import { frontier } from "./frontier";
import { graffiti } from "./graffiti";
import { pixel } from "./pixel";
import { sketch } from "./sketch";
import { voxel } from "./voxel";

/** The skins that ship with the app, in the picker's order. The first is the default. */
export const BUNDLED_DEFINITIONS: readonly SkinDefinition[] = [
  coast,
  graffiti,
  frontier,
  pixel,
  voxel,
  sketch,
];
