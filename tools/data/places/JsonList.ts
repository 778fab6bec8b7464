import { randomUUID } from "node:crypto";
import { closeSync, openSync, readSync, unlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { GrowableArray } from "../osm/GrowableArray";

const MAX_PENDING_ITEM_COUNT = 10_000;

/** An append-only list that keeps its items as JSON in a temporary file. Call `close` when done. */
export class JsonList<Item> {
  private readonly file: number;
  /** Item `i` is the bytes [offsets[i], offsets[i + 1]) of the file. */
  private readonly offsets = new GrowableArray(Float64Array);
  private byteCount = 0;
  private pendingItems: string[] = [];

  constructor() {
    const filePath = path.join(tmpdir(), `wanderglyph-${randomUUID()}`);
    this.file = openSync(filePath, "wx+");
    // The file has no name from here on, so it disappears however the process ends.
    unlinkSync(filePath);
    this.offsets.push(0);
  }

  get length(): number {
    return this.offsets.length - 1;
  }

  push(item: Item): void {
    const json = JSON.stringify(item);
    this.byteCount += Buffer.byteLength(json);
    this.offsets.push(this.byteCount);
    if (this.pendingItems.push(json) === MAX_PENDING_ITEM_COUNT) this.flushPendingItems();
  }

  get(index: number): Item {
    this.flushPendingItems();
    const offsets = this.offsets.toArray();
    const bytes = Buffer.allocUnsafe(offsets[index + 1] - offsets[index]);
    readSync(this.file, bytes, 0, bytes.length, offsets[index]);
    return JSON.parse(bytes.toString()) as Item;
  }

  *[Symbol.iterator](): Iterator<Item> {
    for (let index = 0; index < this.length; index++) yield this.get(index);
  }

  close(): void {
    closeSync(this.file);
  }

  private flushPendingItems(): void {
    if (this.pendingItems.length === 0) return;
    writeFileSync(this.file, this.pendingItems.join(""));
    this.pendingItems = [];
  }
}
