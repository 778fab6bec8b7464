import type { FileDigest } from "@/src/api/formats/fileDigest";
import {
  getShardKey,
  getTileFromOrdinal,
  getTileOrdinal,
  type IndexShard,
} from "@/src/api/formats/indexShard";
import type { TileId } from "@/src/types/geo.types";
import { getTileKey } from "@/src/utils/geo/tiles";

import { GrowableArray } from "./osm/GrowableArray";

const MAX_TILE_ZOOM = 20;

type ShardColumns = Record<keyof IndexShard, GrowableArray<Float64Array>>;

/** Collects the tiles of one layer, in any order, into index shards. */
export class TileIndexBuilder {
  tileCount = 0;
  totalSize = 0;
  private readonly columnsByShardKey = new Map<string, ShardColumns>();

  addTile(tile: TileId, { size, checksum }: Pick<FileDigest, "size"> & Partial<FileDigest>): void {
    if (!isValidTile(tile)) throw new Error(`Tile ${getTileKey(tile)} is outside the tile grid`);

    const columns = this.getColumns(getShardKey(tile));
    columns.ordinals.push(getTileOrdinal(tile));
    columns.sizes.push(size);
    if (checksum !== undefined) columns.checksums.push(checksum);
    this.tileCount++;
    this.totalSize += size;
  }

  /** Yields the shards in ascending order of key, whatever the order of the `addTile` calls. */
  *iterateShards(): Generator<[shardKey: string, shard: IndexShard]> {
    for (const shardKey of [...this.columnsByShardKey.keys()].sort()) {
      const columns = this.getColumns(shardKey);
      const ordinals = columns.ordinals.toArray();
      const rowOrder = [...ordinals.keys()].sort((a, b) => ordinals[a] - ordinals[b]);
      const sortColumn = (column: Float64Array) =>
        column.length === 0 ? [] : rowOrder.map((rowIndex) => column[rowIndex]);

      yield [
        shardKey,
        {
          ordinals: sortColumn(ordinals),
          sizes: sortColumn(columns.sizes.toArray()),
          checksums: sortColumn(columns.checksums.toArray()),
        },
      ];
    }
  }

  getTiles(): TileId[] {
    return [...this.columnsByShardKey.values()].flatMap(({ ordinals }) =>
      Array.from(ordinals.toArray(), getTileFromOrdinal),
    );
  }

  private getColumns(shardKey: string): ShardColumns {
    let columns = this.columnsByShardKey.get(shardKey);
    if (!columns) {
      columns = {
        ordinals: new GrowableArray(Float64Array),
        sizes: new GrowableArray(Float64Array),
        checksums: new GrowableArray(Float64Array),
      };
      this.columnsByShardKey.set(shardKey, columns);
    }
    return columns;
  }
}

function isValidTile({ zoom, x, y }: TileId): boolean {
  const isIntegerBelow = (value: number, limit: number) =>
    Number.isInteger(value) && value >= 0 && value < limit;
  return (
    isIntegerBelow(zoom, MAX_TILE_ZOOM + 1) &&
    isIntegerBelow(x, 2 ** zoom) &&
    isIntegerBelow(y, 2 ** zoom)
  );
}
