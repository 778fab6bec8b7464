import type { LayerSpecification } from "@maplibre/maplibre-gl-style-spec";

import { BEACHES, BUILT_UP_AREAS, FARMLAND } from "./features";
import { createBorderLayer, createGroundLayers, type GroundDesign } from "./ground";
import { createFillLayer, type Fill } from "./primitives";
import {
  createMinorWayLayers,
  createRoadLayers,
  type MinorWayDesign,
  type RoadDesign,
} from "./ways";

/** The map below the labels and overlays. The members are in draw order, bottom first. */
export interface BaseDesign {
  ground: GroundDesign;
  landCover: { towns: Fill; farmland: Fill; beaches?: Fill };
  /** Greenery, water, piers and anything else that lies below the minor ways. */
  terrainLayers: LayerSpecification[];
  minorWays: MinorWayDesign;
  buildingLayers?: LayerSpecification[];
  roads: RoadDesign;
  /** The country and state borders of the display tiles. */
  borderColor: string;
  /** Trees, extrusions and textures that lie over the roads. */
  sceneryLayers?: LayerSpecification[];
}

export function createBaseLayers(design: BaseDesign): LayerSpecification[] {
  const { landCover, buildingLayers = [], sceneryLayers = [] } = design;
  return [
    ...createGroundLayers(design.ground),
    createFillLayer("towns", BUILT_UP_AREAS, landCover.towns),
    createFillLayer("farmland", FARMLAND, landCover.farmland),
    ...(landCover.beaches ? [createFillLayer("beaches", BEACHES, landCover.beaches)] : []),
    ...design.terrainLayers,
    ...createMinorWayLayers(design.minorWays),
    ...buildingLayers,
    ...createRoadLayers(design.roads),
    createBorderLayer(design.borderColor),
    ...sceneryLayers,
  ];
}
