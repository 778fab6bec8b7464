import { FORBIDDEN_TURN_FLAGS } from "@/src/features/routing/engine/format/flags";
import { mapTravelModes } from "@/src/features/routing/engine/format/roadType";
import { getTurnKey, type RoadNetwork } from "@/src/features/routing/engine/graph/RoadNetwork";
import type { RoadTypeTable } from "@/src/features/routing/engine/graph/RoadTypeTable";
import type { TravelMode } from "@/src/services/types/router.types";

import type { EdgeList } from "./EdgeList";
import { addTurnRule } from "./junctionRules";
import type { ArcRestriction } from "./resolveRestrictions";

/** The traveler has just followed `arcs`, which start at least one restriction. */
interface State {
  arcs: number[];
  /** The arc that stands for this state: the from arc itself, or a copy of the last via arc. */
  graphArc: number;
  forbiddenNextArcs: Set<number>;
  /** When not empty, every other next arc is forbidden. */
  requiredNextArcs: Set<number>;
}

/**
 * Turns the restrictions of one mode into rules on single turns, so the search needs no history.
 *
 * Each partly followed via-way restriction gets its own copy of the via arc, which only the
 * restriction's previous arc leads into. As in the Aho-Corasick automaton, a traveler is always in
 * the state of the longest matching suffix, which makes overlapping restrictions exact.
 */
export class RestrictionAutomaton {
  private readonly mode: TravelMode;
  private readonly edgeList: EdgeList;
  private readonly states = new Map<string, State>();

  /** Adds the copies of via edges to `edgeList`. */
  constructor(
    mode: TravelMode,
    restrictions: ArcRestriction[],
    edgeList: EdgeList,
    roadTypes: RoadTypeTable,
  ) {
    this.mode = mode;
    this.edgeList = edgeList;
    for (const { kind, arcs } of restrictions.filter((item) => item.mode === mode)) {
      for (let length = 1; length < arcs.length; length++) {
        const state = this.addState(arcs.slice(0, length), roadTypes);
        if (kind === "only") state.requiredNextArcs.add(arcs[length]);
        else if (length === arcs.length - 1) state.forbiddenNextArcs.add(arcs[length]);
      }
    }
  }

  /** `network` must have been created from the edge list after all copies were added. */
  writeTurnRules(network: RoadNetwork): void {
    const forbidTurn = (entryArc: number, exitArc: number) => {
      addTurnRule(network, entryArc, exitArc, FORBIDDEN_TURN_FLAGS[this.mode]);
    };
    const turnsIntoCopies = new Set<number>();

    for (const { arcs, graphArc } of this.states.values()) {
      const entryArc = graphArc ^ 1;
      const matchingStates = this.findSuffixStates(arcs);
      for (const exitArc of network.getArcsFrom(network.getHead(graphArc))) {
        if (this.edgeList.originalEdges.has(exitArc >> 1)) continue;
        const isUTurnFromCopy = arcs.length > 1 && exitArc === (arcs[arcs.length - 1] ^ 1);
        const isForbidden =
          isUTurnFromCopy ||
          matchingStates.some(({ forbiddenNextArcs, requiredNextArcs }) => {
            const isRequired = requiredNextArcs.size === 0 || requiredNextArcs.has(exitArc);
            return forbiddenNextArcs.has(exitArc) || !isRequired;
          });
        const nextArc = this.findSuffixStates([...arcs, exitArc])[0]?.graphArc ?? exitArc;
        if (isForbidden || nextArc !== exitArc) forbidTurn(entryArc, exitArc);
        if (!isForbidden) turnsIntoCopies.add(getTurnKey(entryArc, nextArc));
      }
    }

    for (const { arcs, graphArc } of this.states.values()) {
      if (arcs.length === 1) continue;
      for (const entryArc of network.getArcsFrom(network.arcTails[graphArc])) {
        if (!turnsIntoCopies.has(getTurnKey(entryArc, graphArc))) forbidTurn(entryArc, graphArc);
      }
    }
  }

  /** Returns the states whose arcs are a suffix of `arcs`, longest first. */
  private findSuffixStates(arcs: number[]): State[] {
    return arcs.flatMap((_, start) => this.states.get(arcs.slice(start).join()) ?? []);
  }

  private addState(arcs: number[], roadTypes: RoadTypeTable): State {
    const state = this.states.get(arcs.join()) ?? {
      arcs,
      graphArc: arcs.length === 1 ? arcs[0] : this.copyArc(arcs[arcs.length - 1], roadTypes),
      forbiddenNextArcs: new Set(),
      requiredNextArcs: new Set(),
    };
    this.states.set(arcs.join(), state);
    return state;
  }

  /** Returns a copy of `arc` that is open to this mode only, and only in this direction. */
  private copyArc(arc: number, roadTypes: RoadTypeTable): number {
    const type = roadTypes.types[this.edgeList.edgeTypes.get(arc >> 1)];
    const copyTraversals = (direction: number) => {
      return mapTravelModes((mode) => {
        return mode === this.mode && direction === (arc & 1)
          ? type.traversals[direction][mode]
          : null;
      });
    };
    const typeIndex = roadTypes.addType({
      ...type,
      traversals: [copyTraversals(0), copyTraversals(1)],
    });
    return 2 * this.edgeList.copyEdge(arc >> 1, typeIndex) + (arc & 1);
  }
}
