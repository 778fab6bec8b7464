import type { SqlExecutor } from "@/src/database/database.types";

import { GRID_COLUMN_COUNT, type GridCell, MAX_LEVEL } from "./cellGrid";

/** A chunk is a row-major bitmap of 32 by 32 cells of one level. */
const CHUNK_SHIFT = 5;
const CHUNK_SIZE = 1 << CHUNK_SHIFT;
const CHUNK_BYTE_COUNT = (CHUNK_SIZE * CHUNK_SIZE) / 8;
const CHUNK_COLUMN_COUNT = GRID_COLUMN_COUNT / CHUNK_SIZE;
const CHUNK_ROW_COUNT = CHUNK_COLUMN_COUNT / 2;
const ROWS_PER_STATEMENT = 400;

/** A rectangle of cells at `level`. Columns wrap at 180°, and rows past a pole are unexplored. */
export interface GridWindow extends GridCell {
  level: number;
  width: number;
  height: number;
}

function getChunkKey(level: number, x: number, y: number): number {
  return (level * CHUNK_ROW_COUNT + (y >> CHUNK_SHIFT)) * CHUNK_COLUMN_COUNT + (x >> CHUNK_SHIFT);
}

function getBitIndex(x: number, y: number): number {
  return (y % CHUNK_SIZE) * CHUNK_SIZE + (x % CHUNK_SIZE);
}

async function selectBitmaps(executor: SqlExecutor, chunkKeys: Iterable<number>) {
  const rows = await executor.queryRows<{ chunk_key: number; bitmap: Uint8Array }>(
    "SELECT * FROM explored_chunks WHERE chunk_key IN (SELECT value FROM json_each(?))",
    [JSON.stringify([...new Set(chunkKeys)])],
  );
  return new Map(rows.map((row) => [row.chunk_key, row.bitmap]));
}

async function upsertBitmaps(executor: SqlExecutor, entries: [number, Uint8Array][]) {
  for (let start = 0; start < entries.length; start += ROWS_PER_STATEMENT) {
    const rows = entries.slice(start, start + ROWS_PER_STATEMENT);
    await executor.executeStatement(
      `INSERT OR REPLACE INTO explored_chunks VALUES ${rows.map(() => "(?, ?)").join()}`,
      rows.flat(),
    );
  }
}

/** Sets the bit at `level` that covers each of `cells`. Returns the cells that changed a bit. */
async function setLevelBits<Cell extends GridCell>(
  executor: SqlExecutor,
  level: number,
  cells: readonly Cell[],
): Promise<Cell[]> {
  const chunkKeys = cells.map(({ x, y }) => getChunkKey(level, x >> level, y >> level));
  const storedBitmaps = await selectBitmaps(executor, chunkKeys);
  const changedBitmaps = new Map<number, Uint8Array>();
  const changedCells: Cell[] = [];

  cells.forEach((cell, index) => {
    const chunkKey = chunkKeys[index];
    const bitmap =
      changedBitmaps.get(chunkKey) ??
      storedBitmaps.get(chunkKey) ??
      new Uint8Array(CHUNK_BYTE_COUNT);
    const bitIndex = getBitIndex(cell.x >> level, cell.y >> level);
    const mask = 1 << (bitIndex & 7);
    if (bitmap[bitIndex >> 3] & mask) return;
    bitmap[bitIndex >> 3] |= mask;
    changedBitmaps.set(chunkKey, bitmap);
    changedCells.push(cell);
  });

  await upsertBitmaps(executor, [...changedBitmaps]);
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
      const firstBitIndex = getBitIndex(columns.gridOffset, rows.gridOffset + row);
      const firstGridIndex = (rows.windowOffset + row) * width + columns.windowOffset;
      for (let column = 0; column < columns.length; column++) {
        const bitIndex = firstBitIndex + column;
        grid[firstGridIndex + column] = (bitmap[bitIndex >> 3] >> (bitIndex & 7)) & 1;
      }
    }
  }
  return grid;
}
