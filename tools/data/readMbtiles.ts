import { existsSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import path from "node:path";
import { deflateSync, unzipSync } from "node:zlib";

import { Database } from "node-sqlite3-wasm";

import { MAX_DISPLAY_ZOOM } from "@/src/api/formats/packStyle";
import type { TileId } from "@/src/types/geo.types";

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

/** Yields the tiles of an OpenMapTiles-schema MBTiles file up to `MAX_DISPLAY_ZOOM`. */
export function* readMbtiles(filePath: string, scratchDirectory: string): Generator<DisplayTile> {
  if (!existsSync(filePath)) throw new Error(`The tiles file ${filePath} does not exist`);

  // node-sqlite3-wasm locks by creating a directory beside the path that it opens. With a link, the
  // file may be read-only or shared, and an interrupted build leaves no lock next to it.
  const linkDirectory = mkdtempSync(path.join(scratchDirectory, "mbtiles-"));
  const linkPath = path.join(linkDirectory, "input.mbtiles");
  symlinkSync(path.resolve(filePath), linkPath);

  try {
    yield* readTiles(linkPath);
  } catch (cause) {
    throw new Error(`${filePath} is not a usable MBTiles file: ${(cause as Error).message}`, {
      cause,
    });
  } finally {
    rmSync(linkDirectory, { recursive: true, force: true });
  }
}

function* readTiles(filePath: string): Generator<DisplayTile> {
  const database = new Database(filePath, { readOnly: true });
  try {
    // This SQLite build has no shared memory, and reads a WAL-mode file only in exclusive mode.
    database.exec("PRAGMA locking_mode = EXCLUSIVE");
    checkTileset(database);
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
  } finally {
    database.close();
  }
}

function checkTileset(database: Database): void {
  const getMetadata = (name: string) =>
    database.get("SELECT value FROM metadata WHERE name = ?", [name])?.value;

  const format = getMetadata("format");
  if (format !== "pbf") throw new Error(`its format is "${format}", expected "pbf" vector tiles`);

  const layersJson = getMetadata("json");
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
