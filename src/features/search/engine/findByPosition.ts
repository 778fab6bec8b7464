import type { Place } from "@/src/services/types/place.types";
import type { LatLon } from "@/src/types/geo.types";
import { getDistanceM } from "@/src/utils/geo/spherical";

import { findByName, type NameCandidate } from "./findByName";
import { createCategorySelector, findNearest } from "./findNearest";
import { MAX_STREET_SHAPE_RADIUS_M } from "./format/placeRecord";
import { getDistanceToShapeM } from "./getDistanceToShapeM";
import type { PyramidReader } from "./PyramidReader";
import { splitWords } from "./text/splitWords";

const MAX_HOUSE_DISTANCE_M = 40;
/** A house is stored as a point, and its walls are about this far from it. */
const HOUSE_RADIUS_M = 12;
const MAX_STREET_DISTANCE_M = 200;
const MAX_NEIGHBORHOOD_DISTANCE_M = 1_500;
const STREET_CANDIDATE_COUNT = 200;
/** The display tiles and the index can put the label of a large area this far apart. */
const MAX_ICON_OFFSET_M = 300;

interface NearbyPlace {
  place: Place;
  distanceM: number;
}

async function findNearestOfCategory(
  reader: PyramidReader,
  center: LatLon,
  categoryId: string,
  radiusM: number,
): Promise<NearbyPlace | null> {
  const selectEntries = createCategorySelector([categoryId]);
  const [nearest] = await findNearest(reader, { selectEntries, center, count: 1, radiusM });
  if (!nearest) return null;
  const { place } = nearest.tile.readRecord(nearest.entryIndex);
  return { place, distanceM: getDistanceM(center, place) };
}

async function findNearestStreet(
  reader: PyramidReader,
  center: LatLon,
): Promise<NearbyPlace | null> {
  const candidates = await findNearest(reader, {
    selectEntries: createCategorySelector(["street"]),
    center,
    count: STREET_CANDIDATE_COUNT,
    radiusM: MAX_STREET_SHAPE_RADIUS_M + MAX_STREET_DISTANCE_M,
  });
  let nearest: NearbyPlace | null = null;
  for (const { tile, entryIndex } of candidates) {
    await reader.runCheckpoint();
    const { place, shape } = tile.readRecord(entryIndex);
    const distanceM = getDistanceToShapeM(center, shape);
    if (distanceM < (nearest?.distanceM ?? MAX_STREET_DISTANCE_M)) nearest = { place, distanceM };
  }
  return nearest;
}

/** Resolves with the address of the nearest house, or with the street if that fits better. */
export async function findAddressAt(
  reader: PyramidReader,
  position: LatLon,
): Promise<string | null> {
  const house = await findNearestOfCategory(reader, position, "address", MAX_HOUSE_DISTANCE_M);
  const street = await findNearestStreet(reader, position);
  const isOnOtherStreet =
    house &&
    street &&
    !house.place.name.includes(street.place.name) &&
    street.distanceM + HOUSE_RADIUS_M < house.distanceM;
  const nearest = isOnOtherStreet ? street : (house ?? street);
  return nearest && [nearest.place.name, nearest.place.address].filter(Boolean).join(", ");
}

/** Resolves with the nearest neighborhood, or else with the town of the nearest street. */
export async function findAreaNameAt(
  reader: PyramidReader,
  position: LatLon,
): Promise<string | null> {
  const neighborhood = await findNearestOfCategory(
    reader,
    position,
    "neighborhood",
    MAX_NEIGHBORHOOD_DISTANCE_M,
  );
  if (neighborhood) return neighborhood.place.name;
  return (await findNearestStreet(reader, position))?.place.address || null;
}

/** Resolves with the place nearest to `position` that has `name` as one of its names. */
export async function findNamedPlaceAt(
  reader: PyramidReader,
  position: LatLon,
  name: string,
): Promise<Place | null> {
  const words = splitWords(name);
  if (words.length === 0) return null;
  const candidates = await findByName(reader, {
    words,
    center: position,
    radiusM: MAX_ICON_OFFSET_M,
  });
  const getOffsetM = ({ tile, entryIndex }: NameCandidate) =>
    getDistanceM(position, tile.getPosition(entryIndex));
  const [nearest] = candidates
    .filter(({ match }) => match.isWholeName)
    .sort((a, b) => getOffsetM(a) - getOffsetM(b));
  return nearest ? nearest.tile.readRecord(nearest.entryIndex).place : null;
}
