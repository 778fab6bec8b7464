import FlatQueue from "flatqueue";

import type { TravelMode } from "@/src/services/types/router.types";

import type { Anchor, Path } from "./search.types";
import { SearchArea } from "./SearchArea";
import { LABEL_STATES, SearchLabels } from "./SearchLabels";
import { createCostModel, type CostModel } from "../graph/costModel";
import { MODE_PROFILES } from "../graph/modeProfiles";
import { NONE, type RoadNetwork } from "../graph/RoadNetwork";

const { SETTLED, UNSEEN } = LABEL_STATES;

/** The memory of a search. One search at a time may use it. */
export interface SearchWorkspace {
  area: SearchArea;
  forward: SearchLabels;
  /** Labels the reverse of each traveled arc, so that both trees grow along `arcNexts`. */
  backward: SearchLabels;
}

export interface SearchQuery {
  mode: TravelMode;
  origins: Anchor[];
  destinations: Anchor[];
  /** Scales the distance around both ends within which the lower levels are searched. */
  radiusFactor: number;
}

interface Direction {
  /** 0 forward and 1 backward: `label ^ reversal` is the traveled arc. */
  reversal: 0 | 1;
  labels: SearchLabels;
  oppositeLabels: SearchLabels;
  queue: FlatQueue<number>;
}

export function createSearchWorkspace(network: RoadNetwork): SearchWorkspace {
  return {
    area: new SearchArea(network),
    forward: new SearchLabels(network),
    backward: new SearchLabels(network),
  };
}

/**
 * Edge-based bidirectional A* with average potentials (Ikeda et al.), on the part of the road
 * hierarchy that `SearchArea` selects. Labels belong to arcs, so turn costs and restrictions are exact.
 */
export class BidirectionalSearch {
  bestCost = Infinity;
  /** The arc at which the two trees meet on the best path so far. */
  bestArc = NONE;
  settledCount = 0;
  /** Set when `settleLabels` has stopped at an arc whose head is in a tile that is not loaded. */
  pendingArc = NONE;
  /** Arcs whose heads cannot be loaded; the search goes around them. */
  readonly unreachableArcs = new Set<number>();
  readonly network: RoadNetwork;
  readonly workspace: SearchWorkspace;
  readonly costModel: CostModel;
  private readonly query: SearchQuery;
  private readonly edgeLevels: Uint8Array;
  private readonly forward: Direction;
  private readonly backward: Direction;
  private readonly unsettledRoots: [Direction, number][] = [];

  constructor(network: RoadNetwork, workspace: SearchWorkspace, query: SearchQuery) {
    const { area, forward, backward } = workspace;
    const { mode, origins, destinations, radiusFactor } = query;
    this.network = network;
    this.workspace = workspace;
    this.query = query;
    this.costModel = createCostModel(network, mode);
    this.edgeLevels = network.edgeLevels[mode];
    this.forward = {
      reversal: 0,
      labels: forward,
      oppositeLabels: backward,
      queue: new FlatQueue(),
    };
    this.backward = {
      reversal: 1,
      labels: backward,
      oppositeLabels: forward,
      queue: new FlatQueue(),
    };

    forward.clear();
    backward.clear();
    area.setEndpoints(
      origins[0].coordinate,
      destinations[0].coordinate,
      MODE_PROFILES[mode],
      radiusFactor,
    );
    const { getArcCost } = this.costModel;
    for (const { arc, fraction } of origins) {
      this.setLabel(this.forward, arc, Math.round(getArcCost(arc) * (1 - fraction)), NONE);
      this.unsettledRoots.push([this.forward, arc]);
    }
    for (const { arc, fraction } of destinations) {
      this.setLabel(this.backward, arc ^ 1, Math.round(getArcCost(arc) * fraction), NONE);
      this.unsettledRoots.push([this.backward, arc ^ 1]);
    }
  }

  /** Returns a cost below which the search has found every path. */
  getLowerBound(): number {
    return (
      (this.forward.queue.peekValue() ?? Infinity) + (this.backward.queue.peekValue() ?? Infinity)
    );
  }

  /**
   * Settles up to `stepCount` labels, and stops early at a `pendingArc`. Returns true once every
   * path that costs less than `bestCost + costMargin` has been found.
   */
  settleLabels(stepCount: number, costMargin: number): boolean {
    const { forward, backward, unsettledRoots } = this;
    this.pendingArc = NONE;
    // Roots go first: a path that leaves an arc and returns to it meets only between them.
    while (unsettledRoots.length > 0) {
      if (!this.settleLabel(...unsettledRoots[0])) return false;
      unsettledRoots.shift();
    }

    for (let step = 0; step < stepCount; step++) {
      if (this.getLowerBound() >= this.bestCost + costMargin) return true;
      const direction = forward.queue.length <= backward.queue.length ? forward : backward;
      const label = direction.queue.pop() ?? NONE;
      if (direction.labels.states[label] !== SETTLED && !this.settleLabel(direction, label)) {
        this.enqueueLabel(direction, label);
        return false;
      }
    }
    return false;
  }

  /** True when both trees have labeled `arc`, so that a path leads through it. */
  isMeetingArc(arc: number): boolean {
    const { forward, backward } = this.workspace;
    if (forward.states[arc] === UNSEEN || backward.states[arc ^ 1] === UNSEEN) return false;
    const hasBothEnds = forward.parents[arc] < 0 && backward.parents[arc ^ 1] < 0;
    const { origins, destinations } = this.query;
    return (
      !hasBothEnds || getAnchorOn(origins, arc).fraction <= getAnchorOn(destinations, arc).fraction
    );
  }

  /** Returns the cost of the best known path through a meeting arc. */
  getCostVia(arc: number): number {
    const { forward, backward } = this.workspace;
    return forward.costs[arc] + backward.costs[arc ^ 1] - this.costModel.getArcCost(arc);
  }

  getPathVia(arc: number): Path {
    const { forward, backward } = this.workspace;
    const laterLabels = backward.traceToRoot(arc ^ 1).slice(1);
    const arcs = [...forward.traceToRoot(arc).reverse(), ...laterLabels.map((label) => label ^ 1)];
    return {
      arcs,
      origin: getAnchorOn(this.query.origins, arcs[0]),
      destination: getAnchorOn(this.query.destinations, arcs[arcs.length - 1]),
      cost: this.getCostVia(arc),
    };
  }

  /** Returns false, with `pendingArc` set, when a tile must be loaded first. */
  private settleLabel(direction: Direction, label: number): boolean {
    const { reversal } = direction;
    const { states, costs } = direction.labels;
    const { arcTails, arcNexts, nodeFirstArcs } = this.network;
    const { getArcCost, getTurnCost } = this.costModel;
    const { edgeLevels } = this;
    const reverseLabel = label ^ 1;
    const node = arcTails[reverseLabel];
    const minLevel = this.workspace.area.minLevels[node];

    for (let arc = nodeFirstArcs[node]; arc >= 0; arc = arcNexts[arc]) {
      if (edgeLevels[arc >> 1] < minLevel || states[arc] === SETTLED) continue;
      const arcCost = getArcCost(arc ^ reversal);
      if (arcCost < 0) continue;
      const turnCost = reversal
        ? getTurnCost(node, arc, reverseLabel)
        : getTurnCost(node, reverseLabel, arc);
      if (turnCost < 0) continue;

      if (arcTails[arc ^ 1] < 0) {
        if (this.unreachableArcs.has(arc)) continue;
        this.pendingArc = arc;
        return false;
      }
      const cost = costs[label] + turnCost + arcCost;
      if (states[arc] === UNSEEN || cost < costs[arc]) this.setLabel(direction, arc, cost, label);
    }
    states[label] = SETTLED;
    this.settledCount++;
    return true;
  }

  private setLabel(direction: Direction, label: number, cost: number, parent: number): void {
    const { labels, oppositeLabels } = direction;
    labels.setLabel(label, cost, parent);
    this.enqueueLabel(direction, label);
    if (oppositeLabels.states[label ^ 1] !== UNSEEN) this.recordMeeting(label ^ direction.reversal);
  }

  private enqueueLabel({ labels, queue, reversal }: Direction, label: number): void {
    const { area } = this.workspace;
    const head = this.network.arcTails[label ^ 1];
    if (area.isMeasured[head] === 0) area.measureNode(head);
    const potential = area.potentials[head];
    queue.push(label, labels.costs[label] + (reversal ? -potential : potential));
  }

  private recordMeeting(arc: number): void {
    const cost = this.getCostVia(arc);
    if (cost < this.bestCost && this.isMeetingArc(arc)) {
      this.bestCost = cost;
      this.bestArc = arc;
    }
  }
}

function getAnchorOn(anchors: Anchor[], arc: number): Anchor {
  return anchors[anchors.findIndex((anchor) => anchor.arc === arc)];
}
