import { encodeRoadLabel } from "@/src/features/routing/engine/format/roadLabel";
import { RoadTypeTable } from "@/src/features/routing/engine/graph/RoadTypeTable";

import { BlobColumnBuilder } from "./BlobColumnBuilder";
import { GrowableArray } from "../osm/GrowableArray";
import { NodeCoordinateIndex } from "../osm/NodeCoordinateIndex";
import type { OsmTags, OsmVisitor, OsmWay } from "../osm/osm.types";
import { getBarrierFlags, getNodeFlags } from "./rules/classifyNode";
import { classifyWay, formatSignpost, getRoadLabel } from "./rules/classifyWay";
import { parseRestriction, type Restriction } from "./rules/parseRestriction";

/** Runs one pass over all elements of an extract. */
export type OsmReader = (visitor: OsmVisitor) => Promise<void>;

/** The routable ways of an extract. A "point" is an OSM node, by its index in `points`. */
export interface RoadSource {
  points: NodeCoordinateIndex;
  /** `NODE_FLAGS` that follow from each point's tags. */
  pointFlags: Uint8Array;
  /** Turn rule flags of each point's barrier. */
  pointBarriers: Uint8Array;
  /** By point: the signposted destination of a motorway junction. */
  pointSignposts: Map<number, string>;
  wayIds: Float64Array;
  /** Way `w` has the points `wayPoints[wayOffsets[w]]` up to `wayOffsets[w + 1]`. */
  wayOffsets: Int32Array;
  wayPoints: Int32Array;
  wayTypes: Int32Array;
  wayLabels: Int32Array;
  /** By way index. A ferry's speed depends on its length, which is known only later. */
  ferryTags: Map<number, OsmTags>;
  roadTypes: RoadTypeTable;
  /** Label 0 is empty. */
  labels: BlobColumnBuilder;
  restrictions: Restriction[];
}

/** Reads the ways and restrictions in a first pass, and the nodes that they use in a second. */
export async function readRoadSource(readOsm: OsmReader): Promise<RoadSource> {
  const wayIds = new GrowableArray(Float64Array);
  const wayOffsets = new GrowableArray(Int32Array);
  const wayNodeIds = new GrowableArray(Float64Array);
  const wayTypes = new GrowableArray(Int32Array);
  const wayLabels = new GrowableArray(Int32Array);
  const ferryTags = new Map<number, OsmTags>();
  const roadTypes = new RoadTypeTable();
  const labels = new BlobColumnBuilder();
  const labelIndexByJson = new Map<string, number>();
  const restrictions: Restriction[] = [];

  function addLabel(tags: OsmTags): number {
    const label = getRoadLabel(tags);
    const json = JSON.stringify(label);
    const labelIndex = labelIndexByJson.get(json) ?? labels.push(encodeRoadLabel(label));
    labelIndexByJson.set(json, labelIndex);
    return labelIndex;
  }

  function addWay({ id, refs, tags }: OsmWay): void {
    const roadType = tags && classifyWay(tags);
    if (!tags || !roadType) return;
    if (roadType.roadClass === "ferry") ferryTags.set(wayIds.length, tags);
    wayIds.push(id);
    wayTypes.push(roadTypes.addType(roadType));
    wayLabels.push(addLabel(tags));
    for (const nodeId of refs) wayNodeIds.push(nodeId);
    wayOffsets.push(wayNodeIds.length);
  }

  addLabel({});
  wayOffsets.push(0);
  await readOsm({
    onWay: addWay,
    onRelation: (relation) => restrictions.push(...parseRestriction(relation)),
  });

  const nodeIds = wayNodeIds.toArray();
  const points = new NodeCoordinateIndex(nodeIds);
  const pointFlags = new Uint8Array(points.size);
  const pointBarriers = new Uint8Array(points.size);
  const pointSignposts = new Map<number, string>();
  await readOsm({
    onNode(node) {
      const point = points.storeNode(node);
      if (point === -1 || !node.tags) return;
      pointFlags[point] = getNodeFlags(node.tags);
      pointBarriers[point] = getBarrierFlags(node.tags);
      if (node.tags.exit_to) pointSignposts.set(point, formatSignpost(node.tags.exit_to));
    },
  });

  return {
    points,
    pointFlags,
    pointBarriers,
    pointSignposts,
    wayIds: wayIds.toArray(),
    wayOffsets: wayOffsets.toArray(),
    wayPoints: new Int32Array(nodeIds.length).map((_, index) => points.findIndex(nodeIds[index])),
    wayTypes: wayTypes.toArray(),
    wayLabels: wayLabels.toArray(),
    ferryTags,
    roadTypes,
    labels,
    restrictions,
  };
}
