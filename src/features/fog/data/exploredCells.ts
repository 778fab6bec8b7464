import { memoizePerServices } from "@/src/services/memoizePerServices";
import type { Services } from "@/src/services/types/services.types";
import { createEmitter, type Unsubscribe } from "@/src/utils/emitter";

import { type GridWindow, selectExploredGrid } from "./exploredChunksTable";

export interface ExploredCells {
  /**
   * Returns one byte per cell of `window`, row-major from its south-west corner. A byte is 1 when
   * any geohash cell within that cell is explored.
   */
  readGrid: (window: GridWindow) => Promise<Uint8Array>;
  /** `listener` runs after cells were added or deleted. */
  subscribe: (listener: () => void) => Unsubscribe;
  /** A writer calls it after its transaction has committed. */
  publishChange: () => void;
}

function createExploredCells({ database }: Pick<Services, "database">): ExploredCells {
  const { subscribe, emitEvent } = createEmitter();

  return {
    readGrid: (window) => selectExploredGrid(database, window),
    subscribe,
    publishChange: emitEvent,
  };
}

export const getExploredCells = memoizePerServices(createExploredCells);
