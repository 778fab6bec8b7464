import { NONE, type RoadNetwork } from "../graph/RoadNetwork";

export const UNSEEN = 0;
export const QUEUED = 1;
export const SETTLED = 2;

/** A shortest-path tree over arcs. Allocated once per network and reused by every search. */
export class SearchLabels {
  readonly states: Uint8Array;
  /** The cost from the root to the arc's head; valid unless the state is `UNSEEN`. */
  readonly costs: Int32Array;
  readonly parents: Int32Array;

  constructor(network: RoadNetwork) {
    this.states = new Uint8Array(network.arcTails.length);
    this.costs = new Int32Array(network.arcTails.length);
    this.parents = new Int32Array(network.arcTails.length);
  }

  /** Returns `arc` and its ancestors, ending with the root. */
  traceToRoot(arc: number): number[] {
    const arcs: number[] = [];
    for (let current = arc; current !== NONE; current = this.parents[current]) arcs.push(current);
    return arcs;
  }
}
