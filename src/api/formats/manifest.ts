import { z } from "zod";

import { MapDataError } from "../mapDataError";
import { MANIFEST_PATH } from "./paths";

export const MAP_DATA_FORMAT = "wanderglyph-map-data";
/** Covers the manifest, the index shards and the paths. Each tile format has its own version. */
export const MAP_DATA_VERSION = 1;

const longitudeSchema = z.number().min(-180).max(180);
const latitudeSchema = z.number().min(-90).max(90);

/** The digest of each index shard of one layer, by shard key. */
const shardsSchema = z.record(
  z.string().regex(/^\d+\/\d+\/\d+$/),
  z.object({ size: z.uint32(), checksum: z.uint32() }),
);

const headerSchema = z.object({ format: z.literal(MAP_DATA_FORMAT), version: z.int() });

const manifestSchema = headerSchema.extend({
  buildId: z.string().regex(/^[0-9a-f]{16}$/),
  bounds: z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]),
  index: z.object({
    display: shardsSchema,
    routing: shardsSchema,
    places: shardsSchema,
    details: shardsSchema,
  }),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function encodeManifest(manifest: Manifest): string {
  return JSON.stringify(manifest);
}

export function decodeManifest(text: string): Manifest {
  const { version } = parseManifestJson(text, headerSchema);
  if (version !== MAP_DATA_VERSION) {
    throw new MapDataError(
      "unsupportedVersion",
      `${MANIFEST_PATH} has version ${version}; only version ${MAP_DATA_VERSION} is supported`,
    );
  }
  return parseManifestJson(text, manifestSchema);
}

function parseManifestJson<Value>(text: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new MapDataError("corrupt", `${MANIFEST_PATH} is not a map data manifest`, { cause });
  }
}
