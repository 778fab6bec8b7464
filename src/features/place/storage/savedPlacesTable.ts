import type { SqlExecutor } from "@/src/database/database.types";
import type { Place } from "@/src/services/types/place.types";

export type SavedPlace = Place & { savedAt: number };

interface SavedPlaceRow {
  id: string;
  name: string;
  category: string;
  lat: number;
  lon: number;
  address: string;
  kb_id: string | null;
  opening_hours: string | null;
  phone: string | null;
  website: string | null;
  saved_at: number;
}

/** Resolves with every saved place, most recently saved first. */
export async function selectSavedPlaces(executor: SqlExecutor): Promise<SavedPlace[]> {
  const rows = await executor.queryRows<SavedPlaceRow>(
    "SELECT * FROM saved_places ORDER BY saved_at DESC, rowid DESC",
  );
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    category: row.category,
    lat: row.lat,
    lon: row.lon,
    address: row.address,
    kbId: row.kb_id ?? undefined,
    openingHours: row.opening_hours ?? undefined,
    phone: row.phone ?? undefined,
    website: row.website ?? undefined,
    savedAt: row.saved_at,
  }));
}

/** Keeps the existing row when `place.id` is already saved. */
export async function insertSavedPlace(executor: SqlExecutor, place: SavedPlace): Promise<void> {
  await executor.executeStatement(
    `INSERT INTO saved_places
       (id, name, category, lat, lon, address, kb_id, opening_hours, phone, website, saved_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO NOTHING`,
    [
      place.id,
      place.name,
      place.category,
      place.lat,
      place.lon,
      place.address,
      place.kbId ?? null,
      place.openingHours ?? null,
      place.phone ?? null,
      place.website ?? null,
      place.savedAt,
    ],
  );
}

export async function deleteSavedPlace(executor: SqlExecutor, placeId: string): Promise<void> {
  await executor.executeStatement("DELETE FROM saved_places WHERE id = ?", [placeId]);
}
