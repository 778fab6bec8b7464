import { z } from "zod";

import type { ControlTheme } from "../types/skin.types";

export const SKIN_CATALOG_PATH = "skins/catalog.json";
const SKIN_CATALOG_VERSION = 1;

const MAX_FILE_COUNT = 2000;
const MAX_SKIN_BYTES = 50_000_000;

const idSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}$/);
const nameSchema = z.string().min(1).max(40);
const colorSchema = z.string().regex(/^#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})$/i);

/** Every segment starts with a letter or a digit, so a path cannot leave the skin's directory. */
const pathSchema = z
  .string()
  .max(200)
  .regex(/^[A-Za-z0-9][\w @.-]*(\/[A-Za-z0-9][\w @.-]*)*$/);

const fontSchema = z.object({ family: z.string().min(1), sizeScale: z.number().min(0.25).max(4) });

const controlThemeSchema = z.object({
  surfaceColor: colorSchema,
  textColor: colorSchema,
  activeColor: colorSchema,
  activeTextColor: colorSchema,
  borderColor: colorSchema,
  borderWidth: z.number().min(0).max(8),
  boxShadow: z.string(),
  bannerColor: colorSchema,
  bannerTextColor: colorSchema,
  warningColor: colorSchema,
  warningTextColor: colorSchema,
  endButtonColor: colorSchema,
  endButtonTextColor: colorSchema,
  displayFont: fontSchema,
  bodyFont: fontSchema,
  statusBarStyle: z.enum(["light", "dark"]),
}) satisfies z.ZodType<ControlTheme>;

const catalogLookSchema = z.object({
  id: idSchema,
  name: nameSchema,
  isFree: z.boolean(),
  controls: controlThemeSchema,
  stylePath: pathSchema,
  thumbnailPath: pathSchema,
  overlayImagePath: pathSchema.nullable(),
  /** By font family. */
  fontPaths: z.record(z.string(), pathSchema),
});

const catalogFileSchema = z.object({ path: pathSchema, bytes: z.uint32(), crc32: z.uint32() });

export type CatalogLook = z.infer<typeof catalogLookSchema>;
export type CatalogFile = z.infer<typeof catalogFileSchema>;

export function getTotalBytes(files: readonly CatalogFile[]): number {
  return files.reduce((total, file) => total + file.bytes, 0);
}

function getReferencedPaths(look: CatalogLook): string[] {
  const { stylePath, thumbnailPath, overlayImagePath, fontPaths } = look;
  const optionalPaths = overlayImagePath === null ? [] : [overlayImagePath];
  return [stylePath, thumbnailPath, ...optionalPaths, ...Object.values(fontPaths)];
}

const catalogSkinSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    styleVersion: z.uint32(),
    supports3D: z.boolean(),
    files: z.array(catalogFileSchema).max(MAX_FILE_COUNT),
    looks: z.array(catalogLookSchema).min(1),
  })
  .refine(({ looks }) => looks[0]?.isFree, "The first look must be free.")
  .refine(
    ({ files }) => getTotalBytes(files) <= MAX_SKIN_BYTES,
    `The files must not exceed ${MAX_SKIN_BYTES} bytes.`,
  )
  .refine(
    // iOS and Android differ in case sensitivity.
    ({ files }) => new Set(files.map(({ path }) => path.toLowerCase())).size === files.length,
    "File paths must be unique.",
  )
  .refine(({ files, looks }) => {
    const filePaths = new Set(files.map(({ path }) => path));
    return looks.flatMap(getReferencedPaths).every((path) => filePaths.has(path));
  }, "Every path of a look must be listed in files.");

export type CatalogSkin = z.infer<typeof catalogSkinSchema>;

interface SkinCatalog {
  formatVersion: typeof SKIN_CATALOG_VERSION;
  skins: CatalogSkin[];
}

const catalogSchema = z.object({
  formatVersion: z.literal(SKIN_CATALOG_VERSION),
  skins: z.array(z.unknown()),
});

/** Returns the valid skins of a catalog, so that one bad entry hides no other. */
export function decodeSkinCatalog(json: string): CatalogSkin[] {
  return catalogSchema
    .parse(JSON.parse(json))
    .skins.flatMap((entry) => catalogSkinSchema.safeParse(entry).data ?? []);
}

export function encodeSkinCatalog(skins: CatalogSkin[]): string {
  const catalog: SkinCatalog = {
    formatVersion: SKIN_CATALOG_VERSION,
    skins: z.array(catalogSkinSchema).parse(skins),
  };
  return JSON.stringify(catalog);
}

/** Returns the directory of a skin's files, relative to the map data directory. */
export function getCatalogDirectoryPath(skin: Pick<CatalogSkin, "id" | "styleVersion">): string {
  return `skins/${skin.id}/${skin.styleVersion}`;
}
