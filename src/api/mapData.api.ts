import { type AxiosInstance, type AxiosRequestConfig, isAxiosError, isCancel } from "axios";

import type { TileId } from "@/src/types/geo.types";
import { getTileKey } from "@/src/utils/geo/tiles";
import { getErrorMessage } from "@/src/utils/getErrorMessage";

import { type MapDataFile, verifyFile } from "./formats/fileDigest";
import { decodeManifest, type Manifest } from "./formats/manifest";
import { getDisplayTilePath, MANIFEST_PATH, PACK_STYLE_PATH } from "./formats/paths";
import { MapDataError } from "./mapDataError";

type RequestOptions = Pick<AxiosRequestConfig, "signal" | "timeout">;

export async function fetchManifest(client: AxiosInstance): Promise<Manifest> {
  return decodeManifest(new TextDecoder().decode(await fetchBytes(client, MANIFEST_PATH)));
}

/** Rejects with a SyntaxError when the body is not JSON, such as a captive portal's page. */
export async function fetchPackStyle(client: AxiosInstance): Promise<unknown> {
  return JSON.parse(new TextDecoder().decode(await fetchBytes(client, PACK_STYLE_PATH)));
}

export async function fetchVerifiedFile(
  client: AxiosInstance,
  file: MapDataFile,
  options: RequestOptions,
): Promise<Uint8Array> {
  const bytes = await fetchBytes(client, file.path, options);
  await verifyFile(file, bytes);
  return bytes;
}

export async function fetchDisplayTile(
  client: AxiosInstance,
  tile: TileId,
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  try {
    const bytes = await fetchBytes(client, getDisplayTilePath(getTileKey(tile)), { signal });
    return bytes.length > 0 ? bytes : null;
  } catch (error) {
    if (getResponseStatus(error) === 404) return null;
    throw error;
  }
}

/** Returns the HTTP status of the response that made a request of this module fail. */
export function getResponseStatus(error: unknown): number | undefined {
  const cause = error instanceof MapDataError ? error.cause : undefined;
  return isAxiosError(cause) ? cause.response?.status : undefined;
}

export function isTimeoutError(error: unknown): boolean {
  const cause = error instanceof MapDataError ? error.cause : undefined;
  return isAxiosError(cause) && cause.code === "ETIMEDOUT";
}

async function fetchBytes(client: AxiosInstance, path: string, options?: RequestOptions) {
  try {
    const response = await client.get<ArrayBuffer>(path, options);
    return new Uint8Array(response.data);
  } catch (cause) {
    if (isCancel(cause)) throw cause;
    const reason = getErrorMessage(cause);
    throw new MapDataError("unreachable", `GET ${path} failed: ${reason}`, { cause });
  }
}
