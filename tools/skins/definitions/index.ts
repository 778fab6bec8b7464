import type { SkinDefinition } from "../skin.types";
import { arcade } from "./arcade";
import { artDeco } from "./art-deco";
import { coast } from "./coast";
import { frontier } from "./frontier";
import { futuristic } from "./futuristic";
import { graffiti } from "./graffiti";
import { modernDark } from "./modern-dark";
import { neon } from "./neon";
import { pixel } from "./pixel";
import { sketch } from "./sketch";
import { voxel } from "./voxel";
import { wasteland } from "./wasteland";

/** The skins that ship with the app, in the picker's order. The first is the default. */
export const BUNDLED_DEFINITIONS: readonly SkinDefinition[] = [
  coast,
  modernDark,
  graffiti,
  futuristic,
  frontier,
  arcade,
  pixel,
  neon,
  voxel,
  sketch,
  artDeco,
  wasteland,
];
