import type { FeatureCollection } from "geojson";

import type { Bounds } from "@/src/types/geo.types";
import { createCoalescedTask } from "@/src/utils/coalescedTask";
import type { Unsubscribe } from "@/src/utils/emitter";
import type { ReadableStore } from "@/src/utils/store";

import { type ChunkRange, getChunkRange } from "./chunkLayout";
import { createFogFeatures, createSolidFog } from "./createFogFeatures";
import { createFogTracer } from "./createFogTracer";
import type { ChunkGeometry } from "./traceChunk";
import type { ExploredCells } from "../data/exploredCells";

const THIN_OPACITY = 0.3;
/** From this grid level the map draws no streets, and coasts show through for orientation. */
const OVERVIEW_LEVEL = 5;
const OVERVIEW_OPACITY = 0.75;

interface FogUpdateOptions {
  exploredCells: Pick<ExploredCells, "readGrid" | "subscribe">;
  viewport: ReadableStore<{ bounds: Bounds }>;
  isThin: ReadableStore<boolean>;
  isForeground: ReadableStore<boolean>;
  setData: (fog: FeatureCollection) => void;
}

function getOpacity(range: ChunkRange, isThin: boolean): number {
  if (isThin) return THIN_OPACITY;
  return range.resolution.level >= OVERVIEW_LEVEL ? OVERVIEW_OPACITY : 1;
}

/** Calls `setData` with solid fog at once, and again whenever the visible fog changes. */
export function startFogUpdates(options: FogUpdateOptions): Unsubscribe {
  const { exploredCells, viewport, isThin, isForeground, setData } = options;
  const traceRange = createFogTracer(exploredCells.readGrid);
  let range = getChunkRange(viewport.getState().bounds);
  let drawnChunks: ChunkGeometry[] = [];
  let drawnOpacity = getOpacity(range, isThin.getState());
  let isStopped = false;

  async function drawRange(tracedRange: ChunkRange): Promise<void> {
    const chunks = await traceRange(tracedRange);
    const opacity = getOpacity(tracedRange, isThin.getState());
    const isUnchanged =
      opacity === drawnOpacity &&
      chunks.length === drawnChunks.length &&
      chunks.every((chunk, index) => chunk === drawnChunks[index]);
    if (isStopped || isUnchanged) return;

    drawnChunks = chunks;
    drawnOpacity = opacity;
    setData(createFogFeatures(tracedRange, chunks, opacity));
  }

  const requestUpdate = createCoalescedTask(async () => {
    if (isStopped || !isForeground.getState()) return;
    // A failed read keeps the drawn fog until the next request.
    await drawRange(range).catch(() => undefined);
  });

  function handleViewportChange(): void {
    const nextRange = getChunkRange(viewport.getState().bounds);
    if (JSON.stringify(nextRange) === JSON.stringify(range)) return;
    range = nextRange;
    requestUpdate();
  }

  const unsubscribers = [
    viewport.subscribe(handleViewportChange),
    exploredCells.subscribe(requestUpdate),
    isThin.subscribe(requestUpdate),
    isForeground.subscribe(requestUpdate),
  ];
  setData(createSolidFog(drawnOpacity));
  requestUpdate();

  return () => {
    isStopped = true;
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
