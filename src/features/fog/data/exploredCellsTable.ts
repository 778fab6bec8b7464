import type { SqlExecutor } from "@/src/database/database.types";
import type { LatLon } from "@/src/types/geo.types";

import {
  decodeCellId,
  encodeCellId,
  getCellAreaKm2,
  getCellAt,
  getCellNeighborhood,
  type GridCell,
} from "./cellGrid";
import { setExploredBits } from "./exploredChunksTable";

/** Enough cells for 100 km² at any latitude below 85°. */
const MAX_SUMMED_CELL_COUNT = 50_000;

export interface ExploredCell extends GridCell {
  /** Epoch milliseconds. */
  firstSeen: number;
}

interface ExploredTotals {
  cellCount: number;
  areaKm2: number;
}

function sumAreaKm2(cells: readonly GridCell[]): number {
  return cells.reduce((areaKm2, cell) => areaKm2 + getCellAreaKm2(cell), 0);
}

/** Returns the cell of each position and its 8 neighbors. The result may hold duplicates. */
export function getCellsAround(positions: readonly (LatLon & { ts: number })[]): ExploredCell[] {
  const cells: ExploredCell[] = [];
  let previousCenter: GridCell | undefined;
  for (const position of positions) {
    const center = getCellAt(position);
    if (center.x === previousCenter?.x && center.y === previousCenter.y) continue;
    previousCenter = center;
    for (const { x, y } of getCellNeighborhood(center))
      cells.push({ x, y, firstSeen: position.ts });
  }
  return cells;
}

/** Stores those of `cells` that were unexplored, and returns their count. Needs a transaction. */
export async function insertExploredCells(
  transaction: SqlExecutor,
  cells: readonly ExploredCell[],
): Promise<number> {
  const newCells = await setExploredBits(transaction, cells);
  if (newCells.length === 0) return 0;

  await transaction.executeStatement(
    "INSERT INTO explored_cells SELECT value ->> 0, value ->> 1 FROM json_each(?)",
    [JSON.stringify(newCells.map((cell) => [encodeCellId(cell), cell.firstSeen]))],
  );
  await transaction.executeStatement(
    `INSERT INTO explored_totals VALUES (1, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET cell_count = cell_count + excluded.cell_count, area_km2 = area_km2 + excluded.area_km2`,
    [newCells.length, sumAreaKm2(newCells)],
  );
  return newCells.length;
}

export async function selectExploredTotals(executor: SqlExecutor): Promise<ExploredTotals> {
  const [totals] = await executor.queryRows<ExploredTotals>(
    "SELECT cell_count AS cellCount, area_km2 AS areaKm2 FROM explored_totals WHERE id = 1",
  );
  return totals ?? { cellCount: 0, areaKm2: 0 };
}

export async function selectAreaExploredSince(executor: SqlExecutor, ts: number): Promise<number> {
  const rows = await executor.queryRows<{ cell_id: string }>(
    "SELECT cell_id FROM explored_cells WHERE first_seen >= ?",
    [ts],
  );
  return sumAreaKm2(rows.map((row) => decodeCellId(row.cell_id)));
}

/** Returns null when the first `MAX_SUMMED_CELL_COUNT` cells add up to less than `areaKm2`. */
export async function selectTimeAreaWasReached(
  executor: SqlExecutor,
  areaKm2: number,
): Promise<number | null> {
  const rows = await executor.queryRows<{ cell_id: string; first_seen: number }>(
    "SELECT * FROM explored_cells ORDER BY first_seen LIMIT ?",
    [MAX_SUMMED_CELL_COUNT],
  );
  let sumKm2 = 0;
  for (const row of rows) {
    sumKm2 += getCellAreaKm2(decodeCellId(row.cell_id));
    if (sumKm2 >= areaKm2) return row.first_seen;
  }
  return null;
}

/** Returns up to `maxCount` cells that follow `previousCell` in geohash order. */
export async function selectExploredCellPage(
  executor: SqlExecutor,
  previousCell: GridCell | undefined,
  maxCount: number,
): Promise<ExploredCell[]> {
  // One JSON string crosses the native bridge much faster than one object per row.
  const [{ json }] = await executor.queryRows<{ json: string }>(
    `SELECT json_group_array(json_array(cell_id, first_seen) ORDER BY cell_id) AS json
     FROM (SELECT * FROM explored_cells WHERE cell_id > ? ORDER BY cell_id LIMIT ?)`,
    [previousCell ? encodeCellId(previousCell) : "", maxCount],
  );
  const rows: [cellId: string, firstSeen: number][] = JSON.parse(json);
  return rows.map(([cellId, firstSeen]) => ({ ...decodeCellId(cellId), firstSeen }));
}

export function deleteExploredCells(transaction: SqlExecutor): Promise<void> {
  return transaction.executeScript(
    "DELETE FROM explored_cells; DELETE FROM explored_chunks; DELETE FROM explored_totals",
  );
}
