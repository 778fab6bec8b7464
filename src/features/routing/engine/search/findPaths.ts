import { NONE } from "../graph/RoadNetwork";
import type { TileLoader } from "../graph/TileLoader";
import type { QueryTask } from "../QueryTask";
import { BidirectionalSearch, type SearchQuery, type SearchWorkspace } from "./BidirectionalSearch";
import type { Path } from "./search.types";
import { getCostMargin, selectAlternatives } from "./selectAlternatives";

const STEPS_PER_CHECK = 128;
/** Bounds the extra work for alternatives once the best path is known. */
const MAX_ALTERNATIVE_LABEL_COUNT = 12_000;

export interface SearchContext {
  loader: TileLoader;
  workspace: SearchWorkspace;
  task: QueryTask;
}

/** Advances `search`, and loads the tiles that it reaches, until it ends or hits the label limit. */
async function runSearch(
  search: BidirectionalSearch,
  { loader, task }: SearchContext,
  { costMargin, maxSettledCount }: { costMargin: number; maxSettledCount: number },
): Promise<void> {
  while (
    search.settledCount < maxSettledCount &&
    !search.settleLabels(STEPS_PER_CHECK, costMargin)
  ) {
    const { pendingArc } = search;
    if (pendingArc !== NONE) {
      await loader.loadHeadTile(pendingArc);
      if (loader.graph.getHead(pendingArc) === NONE) search.unreachableArcs.add(pendingArc);
    }
    if (task.isYieldDue()) await task.runCheckpoint();
  }
}

/** Returns up to `maxPathCount` paths, cheapest first; none when the ends are not connected. */
export async function findPaths(
  context: SearchContext,
  query: SearchQuery,
  maxPathCount: number,
): Promise<Path[]> {
  const search = new BidirectionalSearch(context.loader.graph, context.workspace, query);
  await runSearch(search, context, { costMargin: 0, maxSettledCount: Infinity });
  if (search.bestArc === NONE) return [];
  if (maxPathCount === 1) return [search.getPathVia(search.bestArc)];

  await runSearch(search, context, {
    costMargin: getCostMargin(search, search.getPathVia(search.bestArc)),
    maxSettledCount: search.settledCount + MAX_ALTERNATIVE_LABEL_COUNT,
  });
  return selectAlternatives(search, search.getPathVia(search.bestArc), maxPathCount, context.task);
}
