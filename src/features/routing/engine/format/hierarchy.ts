/** Level of an edge that a mode cannot use, or that lies on a disconnected fragment. */
export const FRAGMENT_LEVEL = 0;
/** Lowest level of a connected edge. */
export const LOCAL_LEVEL = 1;

interface HierarchyLevel {
  /** Zoom of the tiles that hold the nodes whose highest edge has this level. */
  zoom: number;
  /** The build connects hubs about this far apart; their shortest paths form this level. */
  hubSpacingM: number;
  /** Farther than this from both ends of a route, the search skips every lower level. */
  minDistanceM: number;
}

/** Indexed by level. Each travel mode has its own level for each edge. */
export const HIERARCHY_LEVELS: readonly HierarchyLevel[] = [
  { zoom: 13, hubSpacingM: 0, minDistanceM: 0 },
  { zoom: 13, hubSpacingM: 0, minDistanceM: 0 },
  { zoom: 12, hubSpacingM: 700, minDistanceM: 1_000 },
  { zoom: 11, hubSpacingM: 2_800, minDistanceM: 5_000 },
  { zoom: 9, hubSpacingM: 11_000, minDistanceM: 20_000 },
  { zoom: 7, hubSpacingM: 45_000, minDistanceM: 80_000 },
];

export const TILE_ZOOMS = [...new Set(HIERARCHY_LEVELS.map(({ zoom }) => zoom))];

/** The build splits longer edges, ferries excepted, so snapping finds an edge through its nodes. */
export const MAX_EDGE_LENGTH_M = 1_000;
