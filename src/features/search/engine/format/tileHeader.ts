import { PbfReader, PbfWriter } from "pbf";

import { MapDataError } from "@/src/api/mapDataError";

export interface TileFormat {
  name: string;
  /** The first four bytes of a tile, as a little-endian integer. */
  magic: number;
  version: number;
}

const HEADER_SIZE = 5;

/** Returns a writer that already holds the header of `format`. */
export function createTileWriter(format: TileFormat): PbfWriter {
  const writer = new PbfWriter();
  writer.writeFixed32(format.magic);
  writer.writeVarint(format.version);
  return writer;
}

/** Returns a reader positioned after the header. Throws `MapDataError` for another format. */
export function createTileReader(format: TileFormat, bytes: Uint8Array): PbfReader {
  const reader = new PbfReader(bytes);
  if (bytes.length < HEADER_SIZE || reader.readFixed32() !== format.magic) {
    throw new MapDataError("corrupt", `the ${bytes.length} bytes are not a ${format.name}`);
  }
  const version = reader.readVarint();
  if (version !== format.version) {
    throw new MapDataError(
      "unsupportedVersion",
      `${format.name} version ${version} is unsupported; expected ${format.version}`,
    );
  }
  return reader;
}
