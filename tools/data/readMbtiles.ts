import { existsSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import path from "node:path";
import { deflateSync, unzipSync } from "node:zlib";

import { Database } from "node-sqlite3-wasm";

import { MAX_DISPLAY_ZOOM } from "@/src/api/formats/packStyle";
import type { Bounds, TileId } from "@/src/types/geo.types";
import { getErrorMessage } from "@/src/utils/getErrorMessage";

const GZIP_FIRST_BYTE = 0x1f;
const ZLIB_FIRST_BYTE = 0x78;

interface DisplayTile {
  tile: TileId;
  /** Uncompressed, since a static host sends no Content-Encoding header for a stored gzip file. */
  bytes: Uint8Array;
  compressedSize: number;
}

interface TileRow {
  zoom_level: number;
  tile_column: number;
  tile_row: number;
  tile_data: Uint8Array;
}

interface Tileset {
  /** Null when the metadata has no valid `bounds`. */
  bounds: Bounds | null;
  /** The tiles up to `MAX_DISPLAY_ZOOM`. */
  tiles: Iterable<DisplayTile>;
}

/** Opens an OpenMapTiles-schema MBTiles file for the duration of `readTileset`. */
export async function readMbtiles<Result>(
  filePath: string,
  scratchDirectory: string,
  readTileset: (tileset: Tileset) => Promise<Result>,
): Promise<Result> {
  if (!existsSync(filePath)) throw new Error(`The tiles file ${filePath} does not exist`);

  // node-sqlite3-wasm locks by creating a directory beside the path that it opens. With a link, the
  // file may be read-only or shared, and an interrupted build leaves no lock next to it.
  const linkDirectory = mkdtempSync(path.join(scratchDirectory, "mbtiles-"));
  const linkPath = path.join(linkDirectory, "input.mbtiles");
  symlinkSync(path.resolve(filePath), linkPath);

  let database: Database | undefined;
  try {
    database = new Database(linkPath, { readOnly: true });
    // This SQLite build has no shared memory, and reads a WAL-mode file only in exclusive mode.
    database.exec("PRAGMA locking_mode = EXCLUSIVE");
    checkTileset(database);
    return await readTileset({ bounds: readBounds(database), tiles: iterateTiles(database) });
  } catch (cause) {
    const reason = getErrorMessage(cause);
    throw new Error(`Cannot export the MBTiles file ${filePath}: ${reason}`, { cause });
  } finally {
    database?.close();
    rmSync(linkDirectory, { recursive: true, force: true });
  }
}

function* iterateTiles(database: Database): Generator<DisplayTile> {
  const statement = database.prepare(
    "SELECT zoom_level, tile_column, tile_row, tile_data FROM tiles WHERE zoom_level <= ?",
  );
  try {
    for (const row of statement.iterate([MAX_DISPLAY_ZOOM])) {
      yield toDisplayTile(row as unknown as TileRow);
    }
  } finally {
    statement.finalize();
  }
}

function readMetadata(database: Database, name: string): unknown {
  return database.get("SELECT value FROM metadata WHERE name = ?", [name])?.value;
}

function readBounds(database: Database): Bounds | null {
  const values = String(readMetadata(database, "bounds")).split(",").map(Number);
  return values.length === 4 && values.every(Number.isFinite) ? (values as Bounds) : null;
}

function checkTileset(database: Database): void {
  const format = readMetadata(database, "format");
  if (format !== "pbf") throw new Error(`its format is "${format}", expected "pbf" vector tiles`);

  const layersJson = readMetadata(database, "json");
  if (typeof layersJson === "string" && !layersJson.includes('"transportation"')) {
    throw new Error('it has no "transportation" layer, expected the OpenMapTiles schema');
  }

  if (!database.get("SELECT 1 FROM tiles WHERE zoom_level = ? LIMIT 1", [MAX_DISPLAY_ZOOM])) {
    throw new Error(`it has no tile at zoom ${MAX_DISPLAY_ZOOM}, which street views need`);
  }
}

function toDisplayTile({ zoom_level: zoom, tile_column, tile_row, tile_data }: TileRow) {
  // MBTiles rows count from the south.
  const tile = { zoom, x: tile_column, y: 2 ** zoom - 1 - tile_row };
  const isCompressed = tile_data[0] === GZIP_FIRST_BYTE || tile_data[0] === ZLIB_FIRST_BYTE;
  const bytes = isCompressed ? unzipSync(tile_data) : tile_data;
  // MapLibre Native stores a tile deflated when that makes it smaller.
  const deflatedSize = isCompressed ? tile_data.length : deflateSync(bytes).length;
  return { tile, bytes, compressedSize: Math.min(bytes.length, deflatedSize) };
}
