import { existsSync, readFileSync } from "node:fs";

import { computeDigest } from "@/src/api/formats/fileDigest";
import {
  type CatalogLook,
  type CatalogSkin,
  encodeSkinCatalog,
  getCatalogDirectoryPath,
  SKIN_CATALOG_PATH,
} from "@/src/features/skins/catalog/skinCatalogSchema";

import { getThumbnailPath } from "../paths";
import type { SkinDefinition } from "../skin.types";
import { CachedOutput } from "./CachedOutput";
import { createCatalogStyle } from "./createStyle";
import { getControlFontPath, getLookPaths } from "./lookPaths";
import { getSkinMetadata, listFontFamilies, type ResolvedLook, resolveLooks } from "./resolveLooks";
import { writeFonts, writeLook } from "./writeSkinFiles";

function readThumbnail(lookId: string): Buffer {
  const thumbnailPath = getThumbnailPath(lookId);
  if (!existsSync(thumbnailPath)) {
    throw new Error(`${thumbnailPath} is missing; run "npm run skins:images -- ${lookId}"`);
  }
  return readFileSync(thumbnailPath);
}

function describeLook({ metadata, overlaySvg }: ResolvedLook): CatalogLook {
  const { id, name, isFree, controls } = metadata;
  const paths = getLookPaths(metadata);
  const fontPaths = listFontFamilies(controls).map((family) => [
    family,
    getControlFontPath(family),
  ]);
  return {
    id,
    name,
    isFree,
    controls,
    stylePath: paths.style,
    thumbnailPath: paths.thumbnail,
    overlayImagePath: overlaySvg ? paths.overlay : null,
    fontPaths: Object.fromEntries(fontPaths),
  };
}

async function writeCatalogSkin(output: CachedOutput, skin: SkinDefinition): Promise<CatalogSkin> {
  const directory = getCatalogDirectoryPath(skin);
  const looks = resolveLooks(skin);
  for (const { metadata } of looks) {
    output.writeFiles(directory, {
      [getLookPaths(metadata).thumbnail]: readThumbnail(metadata.id),
    });
  }
  await Promise.all([
    writeFonts(output, directory, [skin]),
    ...looks.map((look) => writeLook(output, directory, look, createCatalogStyle(skin, look))),
  ]);
  const files = output.readFiles(directory).map(([path, bytes]) => ({
    path,
    bytes: bytes.length,
    crc32: computeDigest(bytes).checksum,
  }));
  return { ...getSkinMetadata(skin), files, looks: looks.map(describeLook) };
}

/** Writes the `skins/` directory of the map data, with `skins` in it, below `outputDirectory`. */
export async function buildCatalog(
  skins: readonly SkinDefinition[],
  outputDirectory: string,
): Promise<void> {
  const output = new CachedOutput(outputDirectory);
  const catalogSkins = await Promise.all(skins.map((skin) => writeCatalogSkin(output, skin)));
  output.writeFiles(".", { [SKIN_CATALOG_PATH]: encodeSkinCatalog(catalogSkins) });
  output.finishBuild();
}
