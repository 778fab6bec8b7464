import CRC32 from "crc-32";

import { MapDataError } from "../mapDataError";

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

export function matchesDigest(bytes: Uint8Array, expected: FileDigest): boolean {
  return bytes.length === expected.size && computeDigest(bytes).checksum === expected.checksum;
}

export function verifyFile(file: MapDataFile, bytes: Uint8Array): void {
  if (matchesDigest(bytes, file)) return;
  const actual = computeDigest(bytes);
  throw new MapDataError(
    "corrupt",
    `${file.path} is corrupt: expected ${file.size} bytes with CRC-32 ${file.checksum}, ` +
      `got ${actual.size} bytes with CRC-32 ${actual.checksum}`,
  );
}
