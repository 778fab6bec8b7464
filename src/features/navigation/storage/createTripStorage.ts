import type { Services } from "@/src/services/types/services.types";

import { measureRoute } from "../guidance/measuredRoute";
import type { NavSession } from "../types/guidance.types";
import type { Trip } from "../types/navigation.types";

/** Increment it when `Route`, `Place` or `NavSession` changes incompatibly. */
const FORMAT_VERSION = 1;
const SESSION_SAVE_INTERVAL_MS = 5000;
const MAX_RESUME_AGE_MS = 3 * 60 * 60 * 1000;

type StoredTrip = Pick<Trip, "route" | "destination" | "originName">;

interface TripStorage {
  /**
   * Writes a new `trip` at once, and otherwise only `session`, at most every 5 s. It never rejects:
   * guidance must continue on a full disk, and the next due call writes everything again.
   */
  saveTrip: (trip: Trip, session: NavSession) => Promise<void>;
  /** Deletes a trip that is too old or has another format, and resolves with null for it. */
  loadTrip: () => Promise<{ trip: Trip; session: NavSession } | null>;
  deleteTrip: () => Promise<void>;
}

export function createTripStorage({
  database,
  clock,
}: Pick<Services, "database" | "clock">): TripStorage {
  let lastSave: { trip: Trip; savedAt: number; hasFailed: boolean } | null = null;

  async function deleteTrip(): Promise<void> {
    lastSave = null;
    await database.executeStatement("DELETE FROM navigation_trip");
  }

  function writeRows(trip: Trip | null, session: NavSession, savedAt: number): Promise<void> {
    return database.runTransaction(async (transaction) => {
      if (trip) {
        const { route, destination, originName } = trip;
        const storedTrip: StoredTrip = { route, destination, originName };
        await transaction.executeStatement(
          "REPLACE INTO navigation_trip (id, format_version, trip_json) VALUES (1, ?, ?)",
          [FORMAT_VERSION, JSON.stringify(storedTrip)],
        );
      }
      await transaction.executeStatement(
        "REPLACE INTO navigation_session (trip_id, saved_at, session_json) VALUES (1, ?, ?)",
        [savedAt, JSON.stringify(session)],
      );
    });
  }

  return {
    deleteTrip,
    async saveTrip(trip, session) {
      const savedAt = clock.getTime();
      const previousSave = lastSave?.trip === trip ? lastSave : null;
      if (previousSave && Math.abs(savedAt - previousSave.savedAt) < SESSION_SAVE_INTERVAL_MS) {
        return;
      }
      const isTripStored = previousSave !== null && !previousSave.hasFailed;
      const save = { trip, savedAt, hasFailed: false };
      lastSave = save;
      await writeRows(isTripStored ? null : trip, session, savedAt).catch(() => {
        save.hasFailed = true;
      });
    },
    async loadTrip() {
      await database.executeStatement(
        `DELETE FROM navigation_trip WHERE format_version <> ?
           OR id IN (SELECT trip_id FROM navigation_session WHERE abs(? - saved_at) > ?)`,
        [FORMAT_VERSION, clock.getTime(), MAX_RESUME_AGE_MS],
      );
      const [row] = await database.queryRows<{ tripJson: string; sessionJson: string }>(
        `SELECT trip_json AS tripJson, session_json AS sessionJson
         FROM navigation_trip JOIN navigation_session ON trip_id = id`,
      );
      if (!row) return null;
      const storedTrip: StoredTrip = JSON.parse(row.tripJson);
      return {
        trip: { ...storedTrip, ...measureRoute(storedTrip.route) },
        session: JSON.parse(row.sessionJson),
      };
    },
  };
}
