import type { SkinDefinition } from "../skin.types";
import { coast } from "./coast";
import { sketch } from "./sketch";

/** The skins that ship with the app, in the picker's order. The first is the default. */
export const BUNDLED_DEFINITIONS: readonly SkinDefinition[] = [coast, sketch];
