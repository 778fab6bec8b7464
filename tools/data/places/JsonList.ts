import { GrowableArray } from "../osm/GrowableArray";

const CHUNK_SIZE = 8 * 1024 * 1024;

/** An append-only list that stores its items as JSON outside the JavaScript heap. */
export class JsonList<Item> {
  private readonly chunks: Buffer[] = [];
  private chunkOffset = 0;
  /** Three values per item: its chunk's index, its start and its end. */
  private readonly locations = new GrowableArray(Uint32Array);

  get length(): number {
    return this.locations.length / 3;
  }

  push(item: Item): void {
    const json = JSON.stringify(item);
    const byteLength = Buffer.byteLength(json);
    let chunk = this.chunks.at(-1);
    if (!chunk || this.chunkOffset + byteLength > chunk.length) {
      chunk = Buffer.allocUnsafe(Math.max(CHUNK_SIZE, byteLength));
      this.chunks.push(chunk);
      this.chunkOffset = 0;
    }
    this.locations.push(this.chunks.length - 1);
    this.locations.push(this.chunkOffset);
    this.chunkOffset += chunk.write(json, this.chunkOffset);
    this.locations.push(this.chunkOffset);
  }

  get(index: number): Item {
    const [chunkIndex, start, end] = this.locations.toArray().subarray(3 * index, 3 * index + 3);
    return JSON.parse(this.chunks[chunkIndex].toString("utf8", start, end)) as Item;
  }

  *[Symbol.iterator](): Iterator<Item> {
    for (let index = 0; index < this.length; index++) yield this.get(index);
  }
}
