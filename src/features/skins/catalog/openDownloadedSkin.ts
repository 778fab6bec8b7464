import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { z } from "zod";

import { MapDataError } from "@/src/api/mapDataError";
import type { SkinFileStorage } from "@/src/services/types/skinFiles.types";

import { getLocalDirectoryName } from "./downloadSkinFiles";
import type { CatalogLook, CatalogSkin } from "./skinCatalogSchema";
import type { InstalledLook, InstalledSkin } from "./skinLibrary.types";
import { OVERLAY_IDS } from "../types/overlay.types";
import { resolveStyleUrls, URL_PLACEHOLDERS } from "../utils/resolveStyleUrls";

/** What the app relies on. `npm run skins:build` puts a style through the full validator. */
const styleSchema = z.looseObject({
  version: z.literal(8),
  sources: z.looseObject(
    Object.fromEntries(
      OVERLAY_IDS.map((id) => [id, z.looseObject({ type: z.literal("geojson") })]),
    ),
  ),
  layers: z.array(z.looseObject({ id: z.string(), type: z.string() })),
});

function parseStyle(bytes: Uint8Array, path: string): StyleSpecification {
  try {
    const style: StyleSpecification = JSON.parse(new TextDecoder().decode(bytes));
    styleSchema.parse(style);
    // Throws for a URL outside the app's own base URLs.
    resolveStyleUrls(style, URL_PLACEHOLDERS);
    return style;
  } catch (cause) {
    throw new MapDataError("corrupt", `${path} is not a usable style`, { cause });
  }
}

async function openLook(
  skinFiles: SkinFileStorage,
  skin: CatalogSkin,
  { stylePath, thumbnailPath, overlayImagePath, fontPaths, ...look }: CatalogLook,
): Promise<InstalledLook> {
  const directoryName = getLocalDirectoryName(skin);
  const getUrl = (path: string) => skinFiles.getUrl(`${directoryName}/${path}`);

  const style = parseStyle(await skinFiles.readBytes(`${directoryName}/${stylePath}`), stylePath);
  const thumbnailUrl = await getUrl(thumbnailPath);
  const overlayImageUrl = overlayImagePath === null ? null : await getUrl(overlayImagePath);
  const fontEntries = await Promise.all(
    Object.entries(fontPaths).map(async ([family, path]) => [family, await getUrl(path)]),
  );

  return {
    ...look,
    skinId: skin.id,
    downloadedSkinUrl: await skinFiles.getUrl(directoryName),
    loadStyle: () => style,
    loadFonts: () => Object.fromEntries(fontEntries),
    loadOverlayImage: () => overlayImageUrl,
    loadThumbnail: () => thumbnailUrl,
  };
}

/** Rejects when a style of `skin` is missing or unusable. */
export async function openDownloadedSkin(
  skinFiles: SkinFileStorage,
  skin: CatalogSkin,
): Promise<InstalledSkin> {
  const { id, name, styleVersion, supports3D } = skin;
  const looks = await Promise.all(skin.looks.map((look) => openLook(skinFiles, skin, look)));
  return { id, name, styleVersion, supports3D, looks };
}
