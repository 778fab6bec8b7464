import type { Coordinate } from "@/src/types/geo.types";

import {
  describePlace,
  getAddressTags,
  getNames,
  getRoadNumbers,
  type AddressTags,
  type PlaceDescription,
} from "./describeElement";
import type { JsonList } from "./JsonList";
import type { LayerBuildContext } from "../layerBuild.types";
import { GrowableArray } from "../osm/GrowableArray";
import { NodeCoordinateIndex } from "../osm/NodeCoordinateIndex";
import type { OsmElement, OsmRelation, OsmTags, OsmWay } from "../osm/osm.types";
import { readOsmFile } from "../osm/readOsmFile";

/** This many nodes of a way, evenly spaced, are enough to locate it. */
const SAMPLED_NODE_COUNT = 12;
const PLACE_RELATION_TYPES = new Set(["multipolygon", "boundary", "site", "building"]);
const MIN_LOCAL_ADMIN_LEVEL = 5;
const MUNICIPALITY_ADMIN_LEVEL = "8";
const NON_STREET_HIGHWAYS = new Set(
  "platform bus_stop elevator proposed abandoned razed services rest_area".split(" "),
);

const HIGHWAYS_WITHOUT_FRONTAGE = new Set<string | undefined>([
  "motorway",
  "motorway_link",
  "raceway",
]);

/** An element that is a place, has an address, or both. */
export interface PlaceElement {
  id: string;
  description?: PlaceDescription;
  address: AddressTags;
  /** Set for a node. */
  coordinate?: Coordinate;
  /** Set for a way or a relation. */
  nodeIds?: number[];
  /** True for an open way, whose position is one of its nodes and not their center. */
  isLine?: boolean;
}

export interface StreetWay {
  id: number;
  /** Empty for a road that has only a number. */
  names: string[];
  roadNumbers: string[];
  nodeIds: number[];
  /** False for a tunnel or a road that no building fronts. */
  hasFrontage: boolean;
}

export interface MunicipalityElement {
  name: string;
  /** The node IDs of each way of the boundary. */
  ways: number[][];
}

export interface PlaceElements {
  places: JsonList<PlaceElement>;
  streetWays: JsonList<StreetWay>;
  municipalities: MunicipalityElement[];
  coordinates: NodeCoordinateIndex;
}

function sampleNodeIds(nodeIds: number[]): number[] {
  const step = Math.ceil(nodeIds.length / SAMPLED_NODE_COUNT);
  return nodeIds.filter((_, index) => index % step === 0);
}

function isStreet(tags: OsmTags): boolean {
  if (!tags.highway || NON_STREET_HIGHWAYS.has(tags.highway)) return false;
  return getNames(tags).length > 0 || getRoadNumbers(tags).length > 0;
}

function getMemberRefs({ members }: OsmRelation, type: "node" | "way"): number[] {
  return members.filter((member) => member.type === type).map((member) => member.ref);
}

/** Reads the relations that are places, and the streets of houses that lack `addr:street`. */
async function readRelations(extractPath: string) {
  const placeRelations: OsmRelation[] = [];
  const streetsByHouse = {
    node: new Map<number, string>(),
    way: new Map<number, string>(),
    relation: new Map<number, string>(),
  };
  await readOsmFile(extractPath, {
    onRelation(relation) {
      const { tags = {}, members } = relation;
      if (tags.type === "associatedStreet" && tags.name) {
        for (const { type, ref, role } of members) {
          if (role === "house") streetsByHouse[type].set(ref, tags.name);
        }
      } else if (
        PLACE_RELATION_TYPES.has(tags.type ?? "") ||
        tags.amenity ||
        tags.tourism ||
        tags.leisure
      ) {
        if (tags["addr:housenumber"] || describePlace(tags)) placeRelations.push(relation);
      }
    },
  });
  return { placeRelations, streetsByHouse };
}

/** Fills the empty lists from the extract, in three passes that accept any order of elements. */
export async function readPlaceElements(
  { extractPath, reportProgress }: LayerBuildContext,
  { places, streetWays }: Pick<PlaceElements, "places" | "streetWays">,
): Promise<PlaceElements> {
  const neededNodeIds = new GrowableArray(Float64Array);
  const requireNodes = (nodeIds: number[]) => nodeIds.forEach((id) => neededNodeIds.push(id));

  reportProgress("reading relations");
  const { placeRelations, streetsByHouse } = await readRelations(extractPath);
  const memberWays = new Map<number, number[] | undefined>(
    placeRelations
      .flatMap((relation) => getMemberRefs(relation, "way"))
      .map((id) => [id, undefined]),
  );

  function addElement({ type, id, tags }: OsmElement, getGeometry: () => Partial<PlaceElement>) {
    if (!tags) return;
    const description = describePlace(tags) ?? undefined;
    const address = getAddressTags(tags);
    address.street ??= streetsByHouse[type].get(id);
    if (!description && !(address.houseNumber && address.street)) return;
    const geometry = getGeometry();
    requireNodes(geometry.nodeIds ?? []);
    places.push({ id: `${type}/${id}`, description, address, ...geometry });
  }

  function addWay(way: OsmWay) {
    const { id, refs, tags = {} } = way;
    if (memberWays.has(id)) memberWays.set(id, refs);
    if (isStreet(tags)) {
      requireNodes(refs);
      const hasFrontage =
        (tags.tunnel ?? "no") === "no" && !HIGHWAYS_WITHOUT_FRONTAGE.has(tags.highway);
      streetWays.push({
        id,
        names: getNames(tags),
        roadNumbers: getRoadNumbers(tags),
        nodeIds: refs,
        hasFrontage,
      });
    } else {
      addElement(way, () => ({ nodeIds: sampleNodeIds(refs), isLine: refs[0] !== refs.at(-1) }));
    }
  }

  reportProgress("reading places");
  await readOsmFile(extractPath, {
    onNode: (node) => addElement(node, () => ({ coordinate: [node.lon, node.lat] })),
    onWay: addWay,
  });

  const municipalities: MunicipalityElement[] = [];
  for (const relation of placeRelations) {
    const { boundary, admin_level: adminLevel, name } = relation.tags ?? {};
    const wayIds = getMemberRefs(relation, "way");
    const ways = wayIds.map((id) => memberWays.get(id)).filter((nodeIds) => nodeIds !== undefined);
    const isComplete = ways.length === wayIds.length;
    // A fragment of a town's boundary is near that town; a fragment of a state's locates nothing.
    const isLocatable = isComplete || !boundary || Number(adminLevel) >= MIN_LOCAL_ADMIN_LEVEL;
    const wayNodeIds = isLocatable ? ways.flatMap(sampleNodeIds) : [];
    addElement(relation, () => ({ nodeIds: [...wayNodeIds, ...getMemberRefs(relation, "node")] }));

    const isMunicipality = boundary === "administrative" && adminLevel === MUNICIPALITY_ADMIN_LEVEL;
    if (isMunicipality && isComplete && name) {
      ways.forEach(requireNodes);
      municipalities.push({ name, ways });
    }
  }

  reportProgress("reading coordinates");
  const coordinates = new NodeCoordinateIndex(neededNodeIds.toArray());
  await readOsmFile(extractPath, { onNode: (node) => coordinates.storeNode(node) });
  return { places, streetWays, municipalities, coordinates };
}
