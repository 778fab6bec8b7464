import { type AxiosInstance, isCancel } from "axios";

import { type MapDataFile, verifyFile } from "./formats/fileDigest";
import { decodeManifest, type Manifest } from "./formats/manifest";
import { MANIFEST_PATH } from "./formats/paths";
import { MapDataError } from "./mapDataError";

export async function fetchManifest(client: AxiosInstance): Promise<Manifest> {
  return decodeManifest(new TextDecoder().decode(await fetchBytes(client, MANIFEST_PATH)));
}

export async function fetchVerifiedFile(
  client: AxiosInstance,
  file: MapDataFile,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const bytes = await fetchBytes(client, file.path, signal);
  verifyFile(file, bytes);
  return bytes;
}

async function fetchBytes(client: AxiosInstance, path: string, signal?: AbortSignal) {
  try {
    const response = await client.get<ArrayBuffer>(path, { signal });
    return new Uint8Array(response.data);
  } catch (cause) {
    if (isCancel(cause)) throw cause;
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new MapDataError("unreachable", `GET ${path} failed: ${reason}`, { cause });
  }
}
