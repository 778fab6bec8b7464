import { readFile } from "node:fs/promises";
import path from "node:path";

import { verifyFile } from "@/src/api/formats/fileDigest";
import { decodeManifest } from "@/src/api/formats/manifest";
import { MANIFEST_PATH } from "@/src/api/formats/paths";
import { MapDataError } from "@/src/api/mapDataError";
import { openBuild } from "@/src/api/openBuild";
import type { MapDataBuild, MapDataSource } from "@/src/services/types/mapData.types";

/** Reads a map data directory from disk, for the dev commands, tests and benchmarks. */
export function openMapDataDirectory(directory: string): MapDataSource {
  let build: MapDataBuild | undefined;

  async function readBytes(relativePath: string): Promise<Uint8Array> {
    const filePath = path.join(directory, relativePath);
    try {
      return new Uint8Array(await readFile(filePath));
    } catch (cause) {
      const { code } = cause as NodeJS.ErrnoException;
      throw new MapDataError("unreachable", `Cannot read ${filePath} (${code})`, { cause });
    }
  }

  async function loadBuild(): Promise<MapDataBuild> {
    const manifest = decodeManifest(new TextDecoder().decode(await readBytes(MANIFEST_PATH)));
    return openBuild(manifest, async (file) => {
      const bytes = await readBytes(file.path);
      await verifyFile(file, bytes);
      return bytes;
    });
  }

  return { getBuilds: async () => [(build ??= await loadBuild())] };
}
