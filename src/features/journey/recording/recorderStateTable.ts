import type { SqlExecutor } from "@/src/database/database.types";

import { INITIAL_RECORDER_STATE, type RecorderState } from "./recordBatch";
import type { DayKey } from "../types/journey.types";

/** A state of another version is ignored, which only starts a new segment. */
const FORMAT_VERSION = 1;

export async function selectRecorderState(executor: SqlExecutor): Promise<RecorderState> {
  const [row] = await executor.queryRows<{ state_json: string }>(
    "SELECT state_json FROM recorder_state WHERE id = 1 AND format_version = ?",
    [FORMAT_VERSION],
  );
  return row ? JSON.parse(row.state_json) : INITIAL_RECORDER_STATE;
}

export async function upsertRecorderState(executor: SqlExecutor, state: RecorderState) {
  await executor.executeStatement("INSERT OR REPLACE INTO recorder_state VALUES (1, ?, ?)", [
    FORMAT_VERSION,
    JSON.stringify(state),
  ]);
}

/** With `dayKey`, deletes the state only if it holds points of that day. */
export async function deleteRecorderState(executor: SqlExecutor, dayKey?: DayKey): Promise<void> {
  await executor.executeStatement(
    "DELETE FROM recorder_state WHERE ?1 IS NULL OR state_json ->> '$.track.dayKey' = ?1",
    [dayKey ?? null],
  );
}
