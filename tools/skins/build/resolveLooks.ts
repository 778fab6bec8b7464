import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { ControlFont, ControlTheme, Look, Skin } from "@/src/features/skins/types/skin.types";

import { createSharedSprites } from "../art/sharedSprites";
import { keepColor, recolorSvg, transformHexColor } from "../colors";
import { DEFINITIONS_DIRECTORY } from "../paths";
import type {
  LookDefinition,
  Palette,
  SkinDefinition,
  SkinDesign,
  SkinFont,
  SpriteSources,
} from "../skin.types";

/** A look with its palette and artwork applied. */
export interface ResolvedLook {
  metadata: Look;
  design: SkinDesign;
  sprites: SpriteSources;
  /** The image that lies over the whole map, if the look has one. */
  overlaySvg?: string;
}

function readSvgFiles(directory: string): SpriteSources {
  if (!existsSync(directory)) return {};
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith(".svg"));
  return Object.fromEntries(
    fileNames
      .sort()
      .map((fileName) => [
        path.basename(fileName, ".svg"),
        readFileSync(path.join(directory, fileName), "utf8"),
      ]),
  );
}

function resolvePalette(palette: Palette, look: LookDefinition): Palette {
  return Object.fromEntries(
    Object.entries(palette).map(([role, color]) => [
      role,
      look.palette?.[role] ?? transformHexColor(color, look.recolor ?? keepColor),
    ]),
  );
}

function recolorArtwork(artwork: SpriteSources, look: LookDefinition): SpriteSources {
  const overrides = Object.entries(look.recolorSprites ?? {});
  return Object.fromEntries(
    Object.entries(artwork).map(([name, svg]) => {
      const transform = overrides.find(([prefix]) => name.startsWith(prefix))?.[1] ?? look.recolor;
      return [name, transform ? recolorSvg(svg, transform) : svg];
    }),
  );
}

function toControlFont({ face, sizeScale = 1 }: SkinFont): ControlFont {
  return { family: face.name, sizeScale };
}

function resolveControls({ fonts }: SkinDefinition, { controls }: LookDefinition): ControlTheme {
  return {
    bannerColor: controls.surfaceColor,
    bannerTextColor: controls.textColor,
    warningColor: "#ffc24b",
    warningTextColor: "#1b1200",
    endButtonColor: "#c4161f",
    endButtonTextColor: "#ffffff",
    ...controls,
    displayFont: toControlFont(fonts.display),
    bodyFont: toControlFont(fonts[fonts.controlText ?? "body"]),
  };
}

export function getSkinMetadata(skin: SkinDefinition): Omit<Skin, "looks"> {
  const { id, name, styleVersion, light } = skin;
  return { id, name, styleVersion, supports3D: light !== undefined };
}

export function listFontFamilies({ displayFont, bodyFont }: ControlTheme): string[] {
  return [...new Set([displayFont.family, bodyFont.family])];
}

export function resolveLooks(skin: SkinDefinition): ResolvedLook[] {
  const directory = path.join(DEFINITIONS_DIRECTORY, skin.id);
  const skinArtwork = {
    ...readSvgFiles(directory),
    ...readSvgFiles(path.join(directory, "sprites")),
  };

  return skin.looks.map((look, lookIndex) => {
    const design = skin.createDesign(resolvePalette(skin.palette, look));
    const { overlay: overlaySvg, ...sprites }: SpriteSources = {
      ...createSharedSprites(design),
      ...design.sprites,
      ...recolorArtwork(skinArtwork, look),
      ...readSvgFiles(path.join(directory, "looks", look.slug)),
    };
    const metadata = {
      id: `${skin.id}-${look.slug}`,
      skinId: skin.id,
      name: look.name,
      isFree: lookIndex === 0,
      controls: resolveControls(skin, look),
    };
    return { metadata, design, sprites, overlaySvg };
  });
}
