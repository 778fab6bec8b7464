import { memoizePerServices } from "@/src/services/memoizePerServices";
import type { Services } from "@/src/services/types/services.types";
import { createEmitter, type Unsubscribe } from "@/src/utils/emitter";

import type { GridCell } from "./cellGrid";
import { type GridWindow, selectExploredGrid } from "./exploredChunksTable";

/** The level-0 cells that were added, or "all" after a reset, a restore or an import. */
export type ExploredChange = readonly GridCell[] | "all";

export interface ExploredCells {
  /**
   * Returns one byte per cell of `window`, row-major from its south-west corner. A byte is 1 when
   * any geohash cell within that cell is explored.
   */
  readGrid: (window: GridWindow) => Promise<Uint8Array>;
  subscribe: (listener: (change: ExploredChange) => void) => Unsubscribe;
  /** A writer calls it after its transaction has committed. */
  publishChange: (change: ExploredChange) => void;
}

function createExploredCells({ database }: Pick<Services, "database">): ExploredCells {
  const { subscribe, emitEvent } = createEmitter<ExploredChange>();

  return {
    readGrid: (window) => selectExploredGrid(database, window),
    subscribe,
    publishChange: emitEvent,
  };
}

export const getExploredCells = memoizePerServices(createExploredCells);
