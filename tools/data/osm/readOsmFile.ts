import { open, type FileHandle } from "node:fs/promises";
import { inflateSync } from "node:zlib";

import { parse, type OSMOptions } from "osm-pbf-parser-node";
import { PbfReader } from "pbf";

import { getErrorMessage } from "@/src/utils/getErrorMessage";

import type { OsmElement, OsmVisitor } from "./osm.types";

// Limits and field numbers of the OSM PBF format (fileformat.proto).
const MAX_BLOB_HEADER_SIZE = 64 * 1024;
const MAX_BLOB_SIZE = 32 * 1024 * 1024;
const BLOB_HEADER_FIELD = { type: 1, dataSize: 3 };
const BLOB_FIELD = { raw: 1, zlibData: 3 };

interface BlobHeader {
  type: string;
  dataSize: number;
}

async function openExtract(path: string): Promise<FileHandle> {
  try {
    return await open(path);
  } catch (cause) {
    const code = (cause as NodeJS.ErrnoException).code;
    const reason = code === "ENOENT" ? "does not exist" : `cannot be opened (${code})`;
    throw new Error(`extract ${path} ${reason}`, { cause });
  }
}

/** Returns null when `bytes` is not a BlobHeader message. */
function parseBlobHeader(bytes: Uint8Array): BlobHeader | null {
  try {
    const header = new PbfReader(bytes).readFields(
      (field, result, reader) => {
        if (field === BLOB_HEADER_FIELD.type) result.type = reader.readString();
        if (field === BLOB_HEADER_FIELD.dataSize) result.dataSize = reader.readVarint();
      },
      { type: "", dataSize: 0 },
    );
    return header.type !== "" && header.dataSize <= MAX_BLOB_SIZE ? header : null;
  } catch {
    return null;
  }
}

function decompressBlob(bytes: Uint8Array): Buffer {
  const { data } = new PbfReader(bytes).readFields<{ data?: Buffer }>((field, result, reader) => {
    if (field === BLOB_FIELD.raw) result.data = Buffer.from(reader.readBytes());
    if (field === BLOB_FIELD.zlibData) {
      result.data = inflateSync(reader.readBytes(), { maxOutputLength: MAX_BLOB_SIZE });
    }
  }, {});
  if (!data) throw new Error("only zlib and uncompressed blocks are supported");
  return data;
}

async function* readDataBlobs(path: string): AsyncGenerator<{ offset: number; bytes: Buffer }> {
  const file = await openExtract(path);
  try {
    const stats = await file.stat();
    const notPbfError = new Error(`extract ${path} is not an OpenStreetMap PBF file (.osm.pbf)`);
    if (!stats.isFile() || stats.size < 4) throw notPbfError;

    let position = 0;
    const readBytes = async (length: number) => {
      if (position + length > stats.size) {
        throw new Error(`extract ${path} is truncated: it ends inside a block`);
      }
      const { buffer } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
      position += length;
      return buffer;
    };

    while (position < stats.size) {
      const offset = position;
      const headerSize = (await readBytes(4)).readUInt32BE();
      const header =
        headerSize <= MAX_BLOB_HEADER_SIZE ? parseBlobHeader(await readBytes(headerSize)) : null;
      if (offset === 0 && header?.type !== "OSMHeader") throw notPbfError;
      if (!header) throw new Error(`extract ${path} has a corrupt block header at byte ${offset}`);
      const bytes = await readBytes(header.dataSize);
      if (header.type === "OSMData") yield { offset, bytes };
    }
  } finally {
    await file.close();
  }
}

/**
 * Streams the elements of an `.osm.pbf` file to `visitor` in file order, one block in memory at a
 * time. The header's bounding box is ignored. Rejects with a message that names the cause when the
 * file is missing, truncated, corrupt or not a PBF file.
 */
export async function readOsmFile(path: string, visitor: OsmVisitor): Promise<void> {
  const { onNode, onWay, onRelation } = visitor;
  // `parse` reads the tag switches from the top level of its options, unlike its declaration.
  const withTags = { node: !!onNode, way: !!onWay, relation: !!onRelation } as OSMOptions;

  for await (const { offset, bytes } of readDataBlobs(path)) {
    let elements: OsmElement[];
    try {
      elements = parse(decompressBlob(bytes), withTags) as OsmElement[];
    } catch (cause) {
      const reason = getErrorMessage(cause);
      throw new Error(`extract ${path} has an unreadable block at byte ${offset}: ${reason}`, {
        cause,
      });
    }
    for (const element of elements) {
      if (element.type === "node") onNode?.(element);
      else if (element.type === "way") onWay?.(element);
      else onRelation?.(element);
    }
  }
}
