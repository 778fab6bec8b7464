import type { SqlExecutor } from "@/src/database/database.types";

import { GRID_COLUMN_COUNT, type GridCell, MAX_LEVEL } from "./cellGrid";

/** A chunk is a bitmap of 32 by 32 cells of one level. */
const CHUNK_SHIFT = 5;
const CHUNK_SIZE = 1 << CHUNK_SHIFT;
const CHUNK_COLUMN_COUNT = GRID_COLUMN_COUNT / CHUNK_SIZE;
const CHUNK_ROW_COUNT = CHUNK_COLUMN_COUNT / 2;

/** One 32-bit integer per row of a chunk. Bit 0 is the westernmost cell. */
type Bitmap = number[];

/** A rectangle of cells at `level`. Columns wrap at 180°, and rows past a pole are unexplored. */
export interface GridWindow extends GridCell {
  level: number;
  width: number;
  height: number;
}

function getChunkKey(level: number, x: number, y: number): number {
  return (level * CHUNK_ROW_COUNT + (y >> CHUNK_SHIFT)) * CHUNK_COLUMN_COUNT + (x >> CHUNK_SHIFT);
}

async function selectBitmaps(executor: SqlExecutor, chunkKeys: Iterable<number>) {
  // One JSON string crosses the native bridge much faster than one object per row.
  const [{ json }] = await executor.queryRows<{ json: string }>(
    `SELECT json_group_array(json_array(chunk_key, json(bitmap_json))) AS json
     FROM explored_chunks WHERE chunk_key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...new Set(chunkKeys)])],
  );
  return new Map<number, Bitmap>(JSON.parse(json));
}

async function upsertBitmaps(executor: SqlExecutor, bitmaps: Map<number, Bitmap>) {
  if (bitmaps.size === 0) return;
  await executor.executeStatement(
    "INSERT OR REPLACE INTO explored_chunks SELECT value ->> 0, value -> 1 FROM json_each(?)",
    [JSON.stringify([...bitmaps])],
  );
}

/** Sets the bit at `level` that covers each of `cells`. Returns the cells that changed a bit. */
async function setLevelBits<Cell extends GridCell>(
  executor: SqlExecutor,
  level: number,
  cells: readonly Cell[],
): Promise<Cell[]> {
  const chunkKeys = cells.map(({ x, y }) => getChunkKey(level, x >> level, y >> level));
  const storedBitmaps = await selectBitmaps(executor, chunkKeys);
  const changedBitmaps = new Map<number, Bitmap>();
  const changedCells: Cell[] = [];

  cells.forEach((cell, index) => {
    const chunkKey = chunkKeys[index];
    const bitmap =
      changedBitmaps.get(chunkKey) ??
      storedBitmaps.get(chunkKey) ??
      Array<number>(CHUNK_SIZE).fill(0);
    const row = (cell.y >> level) % CHUNK_SIZE;
    const mask = 1 << ((cell.x >> level) % CHUNK_SIZE);
    if (bitmap[row] & mask) return;
    bitmap[row] |= mask;
    changedBitmaps.set(chunkKey, bitmap);
    changedCells.push(cell);
  });

  await upsertBitmaps(executor, changedBitmaps);
  return changedCells;
}

/** Sets the bits of `cells` at every level, and returns the cells that were unexplored. */
export async function setExploredBits<Cell extends GridCell>(
  executor: SqlExecutor,
  cells: readonly Cell[],
): Promise<Cell[]> {
  const newCells = await setLevelBits(executor, 0, cells);
  let changedCells = newCells;
  for (let level = 1; level <= MAX_LEVEL && changedCells.length > 0; level++) {
    changedCells = await setLevelBits(executor, level, changedCells);
  }
  return newCells;
}

/** One run of a window's columns or rows that lies within one chunk. */
interface Span {
  windowOffset: number;
  gridOffset: number;
  length: number;
}

function splitIntoSpans(start: number, length: number): Span[] {
  const spans: Span[] = [];
  for (let gridOffset = start; gridOffset < start + length;) {
    const end = Math.min(start + length, ((gridOffset >> CHUNK_SHIFT) + 1) * CHUNK_SIZE);
    spans.push({ windowOffset: gridOffset - start, gridOffset, length: end - gridOffset });
    gridOffset = end;
  }
  return spans;
}

/** Returns one byte per cell of `window`, row-major from its south-west corner; 1 is explored. */
export async function selectExploredGrid(
  executor: SqlExecutor,
  { level, x, y, width, height }: GridWindow,
): Promise<Uint8Array> {
  const columnCount = GRID_COLUMN_COUNT >> level;
  const columnSpans = splitIntoSpans(x, width).map((span) => ({
    ...span,
    gridOffset: span.gridOffset & (columnCount - 1),
  }));
  const blocks = splitIntoSpans(y, height)
    .filter((rows) => rows.gridOffset >= 0 && rows.gridOffset < columnCount / 2)
    .flatMap((rows) =>
      columnSpans.map((columns) => ({
        rows,
        columns,
        chunkKey: getChunkKey(level, columns.gridOffset, rows.gridOffset),
      })),
    );
  const bitmaps = await selectBitmaps(
    executor,
    blocks.map((block) => block.chunkKey),
  );

  const grid = new Uint8Array(width * height);
  for (const { rows, columns, chunkKey } of blocks) {
    const bitmap = bitmaps.get(chunkKey);
    if (!bitmap) continue;
    for (let row = 0; row < rows.length; row++) {
      const bits =
        bitmap[(rows.gridOffset + row) % CHUNK_SIZE] >>> (columns.gridOffset % CHUNK_SIZE);
      if (bits === 0) continue;
      const firstGridIndex = (rows.windowOffset + row) * width + columns.windowOffset;
      for (let column = 0; column < columns.length; column++) {
        grid[firstGridIndex + column] = (bits >>> column) & 1;
      }
    }
  }
  return grid;
}
