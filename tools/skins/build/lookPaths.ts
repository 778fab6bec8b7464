import type { Look } from "@/src/features/skins/types/skin.types";

/** Returns the paths of a look's files, relative to its skin's directory. */
export function getLookPaths({ id }: Look) {
  return {
    style: `styles/${id}.json`,
    /** MapLibre appends the pixel ratio and the extension. */
    spriteBase: `sprites/${id}`,
    /** Only in the catalog; Metro bundles the other thumbnails from where they are committed. */
    thumbnail: `thumbnails/${id}.jpg`,
    overlay: `overlays/${id}.png`,
  };
}

export function getControlFontPath(fontName: string): string {
  return `fonts/${fontName}.ttf`;
}
