import type { RoadNetwork } from "../graph/RoadNetwork";

export const LABEL_STATES = { UNSEEN: 0, QUEUED: 1, SETTLED: 2 };
const { UNSEEN, QUEUED } = LABEL_STATES;

/** A shortest-path tree over arcs. Allocated once per network and reused by every search. */
export class SearchLabels {
  readonly states: Uint8Array;
  /** The cost from the root to the arc's head; valid unless the state is `UNSEEN`. */
  readonly costs: Int32Array;
  readonly parents: Int32Array;
  /** Every arc whose state is not `UNSEEN`. */
  readonly labeledArcs: number[] = [];

  constructor(network: RoadNetwork) {
    this.states = new Uint8Array(network.arcTails.length);
    this.costs = new Int32Array(network.arcTails.length);
    this.parents = new Int32Array(network.arcTails.length);
  }

  setLabel(arc: number, cost: number, parent: number): void {
    if (this.states[arc] === UNSEEN) this.labeledArcs.push(arc);
    this.states[arc] = QUEUED;
    this.costs[arc] = cost;
    this.parents[arc] = parent;
  }

  clear(): void {
    const { labeledArcs, states } = this;
    for (let index = 0; index < labeledArcs.length; index++) states[labeledArcs[index]] = UNSEEN;
    labeledArcs.length = 0;
  }

  /** Returns `arc` and its ancestors, ending with the root. */
  traceToRoot(arc: number): number[] {
    const arcs: number[] = [];
    for (let current = arc; current >= 0; current = this.parents[current]) arcs.push(current);
    return arcs;
  }
}
