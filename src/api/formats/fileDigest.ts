import CRC32 from "crc-32";

import { createTimeSlicer } from "@/src/utils/timeSlicer";

import { MapDataError } from "../mapDataError";

const CHECKSUM_CHUNK_SIZE = 32 * 1024;
/** A file up to this size is checked without yielding. */
const UNSLICED_SIZE = 128 * 1024;
/** Short, because the slices of concurrent checks run back to back. */
const SLICE_DURATION_MS = 4;

export interface FileDigest {
  size: number;
  /** Unsigned CRC-32. */
  checksum: number;
}

/** A build-specific file; `path` is relative to the map data directory. */
export interface MapDataFile extends FileDigest {
  path: string;
}

export function computeDigest(bytes: Uint8Array): FileDigest {
  return { size: bytes.length, checksum: CRC32.buf(bytes) >>> 0 };
}

export async function matchesDigest(bytes: Uint8Array, expected: FileDigest): Promise<boolean> {
  if (bytes.length !== expected.size) return false;
  const slicer = createTimeSlicer(SLICE_DURATION_MS);
  let checksum = 0;
  for (let offset = 0; offset < bytes.length; offset += CHECKSUM_CHUNK_SIZE) {
    if (bytes.length > UNSLICED_SIZE && slicer.isExpired()) await slicer.yieldToEventLoop();
    checksum = CRC32.buf(bytes.subarray(offset, offset + CHECKSUM_CHUNK_SIZE), checksum);
  }
  return checksum >>> 0 === expected.checksum;
}

export async function verifyFile(file: MapDataFile, bytes: Uint8Array): Promise<void> {
  if (await matchesDigest(bytes, file)) return;
  const actual = computeDigest(bytes);
  throw new MapDataError(
    "corrupt",
    `${file.path} is corrupt: expected ${file.size} bytes with CRC-32 ${file.checksum}, ` +
      `got ${actual.size} bytes with CRC-32 ${actual.checksum}`,
  );
}
