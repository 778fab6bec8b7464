import type { PbfReader, PbfWriter } from "pbf";

const VALUES_PER_CHUNK = 4_096;

/** Awaited during long decoding, so that the caller can yield to the UI. */
export type Checkpoint = () => Promise<void>;

export interface ColumnSource {
  reader: PbfReader;
  runCheckpoint: Checkpoint;
}

/** Byte strings of varying length. Item `i` spans `offsets[i]` to `offsets[i + 1]` of `bytes`. */
export interface BlobColumn {
  offsets: ArrayLike<number>;
  bytes: Uint8Array;
}

export function assertValid(condition: boolean, message: string): asserts condition {
  if (!condition) throw new Error(message);
}

/** Reads an item count. Every item takes at least one byte, which bounds allocations and loops. */
export function readCount(reader: PbfReader): number {
  const count = reader.readVarint();
  assertValid(count <= reader.length - reader.pos, "an item count exceeds the remaining bytes");
  return count;
}

export function writeList<Item>(
  writer: PbfWriter,
  items: readonly Item[],
  writeItem: (writer: PbfWriter, item: Item) => void,
): void {
  writer.writeVarint(items.length);
  for (const item of items) writeItem(writer, item);
}

export function readList<Item>(reader: PbfReader, readItem: (reader: PbfReader) => Item): Item[] {
  return Array.from({ length: readCount(reader) }, () => readItem(reader));
}

/** Calls `visitChunk` on consecutive index ranges that cover [0, count). */
export async function forEachChunk(
  count: number,
  runCheckpoint: Checkpoint,
  visitChunk: (start: number, end: number) => void,
): Promise<void> {
  for (let start = 0; start < count; start += VALUES_PER_CHUNK) {
    await runCheckpoint();
    visitChunk(start, Math.min(count, start + VALUES_PER_CHUNK));
  }
}

export function writeUnsignedColumn(writer: PbfWriter, values: Int32Array): void {
  for (const value of values) writer.writeVarint(value);
}

/** Reads `count` values, each of which must be less than `limit`. */
export async function readUnsignedColumn(
  { reader, runCheckpoint }: ColumnSource,
  count: number,
  limit: number,
): Promise<Int32Array> {
  const values = new Int32Array(count);
  await forEachChunk(count, runCheckpoint, (start, end) => {
    for (let index = start; index < end; index++) {
      const value = reader.readVarint();
      if (value >= limit) throw new Error(`value ${value} is not less than its limit ${limit}`);
      values[index] = value;
    }
  });
  return values;
}

export function writeDeltaColumn(writer: PbfWriter, values: Int32Array): void {
  values.forEach((value, index) => writer.writeSVarint(value - (values[index - 1] ?? 0)));
}

export async function readDeltaColumn(
  { reader, runCheckpoint }: ColumnSource,
  count: number,
): Promise<Int32Array> {
  const values = new Int32Array(count);
  let value = 0;
  await forEachChunk(count, runCheckpoint, (start, end) => {
    for (let index = start; index < end; index++) {
      value += reader.readSVarint();
      values[index] = value;
    }
  });
  return values;
}

/** Returns a view of the reader's bytes, without a copy. */
export function readByteColumn(reader: PbfReader, count: number): Uint8Array {
  const values = reader.readBytes();
  assertValid(values.length === count, `a column has ${values.length} bytes, expected ${count}`);
  return values;
}

export function createBlobColumn(blobs: readonly Uint8Array[]): BlobColumn {
  const offsets = new Int32Array(blobs.length + 1);
  blobs.forEach((blob, index) => (offsets[index + 1] = offsets[index] + blob.length));
  const bytes = new Uint8Array(offsets[blobs.length]);
  blobs.forEach((blob, index) => bytes.set(blob, offsets[index]));
  return { offsets, bytes };
}

export function getBlob({ offsets, bytes }: BlobColumn, index: number): Uint8Array {
  return bytes.subarray(offsets[index], offsets[index + 1]);
}

export function writeBlobColumn(writer: PbfWriter, { offsets, bytes }: BlobColumn): void {
  for (let index = 1; index < offsets.length; index++) {
    writer.writeVarint(offsets[index] - offsets[index - 1]);
  }
  writer.writeBytes(bytes);
}

export async function readBlobColumn(
  { reader, runCheckpoint }: ColumnSource,
  count: number,
): Promise<BlobColumn> {
  const offsets = new Int32Array(count + 1);
  await forEachChunk(count, runCheckpoint, (start, end) => {
    for (let index = start; index < end; index++) {
      offsets[index + 1] = offsets[index] + reader.readVarint();
    }
  });
  return { offsets, bytes: readByteColumn(reader, offsets[count]) };
}
