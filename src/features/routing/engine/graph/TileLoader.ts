import { MapDataError } from "@/src/api/mapDataError";
import { RouteError } from "@/src/services/routeError";
import type { MapDataBuild } from "@/src/services/types/mapData.types";
import type { TileId } from "@/src/types/geo.types";
import { getTileKey } from "@/src/utils/geo/tiles";
import { getErrorMessage } from "@/src/utils/getErrorMessage";

import { assertValid } from "../format/columns";
import { decodeRoutingTile } from "../format/routingTile";
import type { QueryTask } from "../QueryTask";
import type { TileGraph } from "./TileGraph";

export class GraphFullError extends Error {}

/** Loads the tiles of one build into a graph for the duration of one query. */
export class TileLoader {
  readonly graph: TileGraph;
  readonly build: MapDataBuild;
  private readonly task: QueryTask;
  private readonly unreachableKeys = new Set<string>();

  constructor(graph: TileGraph, build: MapDataBuild, task: QueryTask) {
    this.graph = graph;
    this.build = build;
    this.task = task;
  }

  /** True when this query has needed a tile that is neither on the device nor downloadable. */
  get hasUnreachableTiles(): boolean {
    return this.unreachableKeys.size > 0;
  }

  isUnreachable(id: TileId): boolean {
    return this.unreachableKeys.has(getTileKey(id));
  }

  /** Reads the tiles in parallel. Skips those that are loaded, unreachable or not in the build. */
  async loadTiles(ids: readonly TileId[]): Promise<void> {
    const newIds = ids.filter((id) => !this.graph.getNodeRange(id) && !this.isUnreachable(id));
    const uniqueIds = [...new Map(newIds.map((id) => [getTileKey(id), id])).values()];
    const contents = await this.task.raceWithAbort(
      Promise.all(uniqueIds.map((id) => this.readTile(id))),
    );
    for (const [index, bytes] of contents.entries()) {
      if (bytes) await this.addTile(uniqueIds[index], bytes);
      this.task.throwIfAborted();
    }
  }

  /** Loads the tile with the head of `arc`. The head stays `NONE` only if that is unreachable. */
  async loadHeadTile(arc: number): Promise<void> {
    const id = this.graph.getHeadTile(arc);
    await this.loadTiles([id]);
    if (this.graph.getHead(arc) < 0 && !this.isUnreachable(id)) {
      throw new RouteError("invalidMapData", `routing tile ${getTileKey(id)} lacks a linked edge`);
    }
  }

  private async readTile(id: TileId): Promise<Uint8Array | null> {
    try {
      return await this.build.readTile({ layer: "routing", ...id }, this.task.signal);
    } catch (error) {
      if (!(error instanceof MapDataError) || error.code !== "unreachable") throw error;
      this.unreachableKeys.add(getTileKey(id));
      return null;
    }
  }

  private async addTile(id: TileId, bytes: Uint8Array): Promise<void> {
    try {
      const tile = await decodeRoutingTile(bytes, this.task.yieldIfDue);
      assertValid(getTileKey(tile.id) === getTileKey(id), `it holds tile ${getTileKey(tile.id)}`);
      if (!this.graph.canFitTile(tile)) throw new GraphFullError();
      await this.graph.addTile(tile, this.task.yieldIfDue);
    } catch (cause) {
      if (cause instanceof GraphFullError) throw cause;
      this.graph.clear();
      const reason = getErrorMessage(cause);
      const message = `routing tile ${getTileKey(id)} is invalid: ${reason}`;
      throw new RouteError("invalidMapData", message, { cause });
    }
  }
}
