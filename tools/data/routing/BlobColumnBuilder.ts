import { GrowableArray } from "../osm/GrowableArray";

/** An append-only list of byte strings outside the JavaScript heap. */
export class BlobColumnBuilder {
  private readonly bytes = new GrowableArray(Uint8Array);
  private readonly ends = new GrowableArray(Uint32Array);

  /** Returns the index of the new item. */
  push(blob: Uint8Array): number {
    for (const byte of blob) this.bytes.push(byte);
    this.ends.push(this.bytes.length);
    return this.ends.length - 1;
  }

  get(index: number): Uint8Array {
    return this.bytes
      .toArray()
      .subarray(index === 0 ? 0 : this.ends.get(index - 1), this.ends.get(index));
  }
}
