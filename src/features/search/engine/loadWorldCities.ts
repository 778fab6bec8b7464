import { createTimeSlicer } from "@/src/utils/timeSlicer";

import { PlaceTile } from "./format/placeTile";

const SLICE_DURATION_MS = 12;
/** A multiple of 4, so that each chunk is valid base64. */
const CHUNK_LENGTH = 32 * 1024;

let worldCitiesTile: Promise<PlaceTile> | undefined;

async function decodeBase64(base64: string): Promise<Uint8Array> {
  const slicer = createTimeSlicer(SLICE_DURATION_MS);
  const bytes = new Uint8Array((base64.length / 4) * 3);
  let byteCount = 0;
  for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
    const binaryText = atob(base64.slice(offset, offset + CHUNK_LENGTH));
    for (let index = 0; index < binaryText.length; index++) {
      bytes[byteCount++] = binaryText.charCodeAt(index);
    }
  }
  return bytes.subarray(0, byteCount);
}

async function decodeWorldCities(): Promise<PlaceTile> {
  return new PlaceTile(await decodeBase64(require("@/assets/generated/worldCities.json")));
}

/** Resolves with the tile that `npm run cities:build` generates. The first call loads it. */
export function loadWorldCities(): Promise<PlaceTile> {
  return (worldCitiesTile ??= decodeWorldCities());
}
