import type { IndexedPlace } from "@/src/features/search/engine/format/indexedPlace.types";
import { TOWN_RADII_M } from "@/src/features/search/engine/format/indexTerms";
import type { Coordinate, LatLon } from "@/src/types/geo.types";
import { getBoundsCenter, getLineBounds } from "@/src/utils/geo/bounds";
import { toLatLon } from "@/src/utils/geo/spherical";

import { appendToGroup } from "./appendToGroup";
import { createStreetParts } from "./createStreetParts";
import { formatStreetAddress } from "./formatStreetAddress";
import { ADDRESS_IMPORTANCE, STREET_IMPORTANCE } from "./getImportance";
import { LocalityIndex } from "./LocalityIndex";
import { PostcodeIndex } from "./PostcodeIndex";
import type { PlaceElement, PlaceElements } from "./readPlaceElements";
import { StreetIndex } from "./StreetIndex";
import type { NodeCoordinateIndex } from "../osm/NodeCoordinateIndex";

/** Places that are larger than a town, or are one, have no address. */
const CATEGORIES_WITHOUT_LOCALITY = new Set(["city", "town", "village", "region", "island"]);
const CATEGORIES_WITHOUT_STREET = new Set([
  ...CATEGORIES_WITHOUT_LOCALITY,
  "neighborhood",
  "square",
  "water",
]);

function joinParts(parts: (string | undefined)[], separator: string): string {
  return [...new Set(parts.filter(Boolean))].join(separator);
}

/** Skips the nodes that the extract lacks. */
function getLine(nodeIds: number[], coordinates: NodeCoordinateIndex): Coordinate[] {
  return nodeIds.map((id) => coordinates.getCoordinate(id)).filter((point) => point !== null);
}

function getPosition(element: PlaceElement, coordinates: NodeCoordinateIndex): LatLon | null {
  const line = element.coordinate
    ? [element.coordinate]
    : getLine(element.nodeIds ?? [], coordinates);
  if (line.length === 0) return null;
  const position =
    element.isLine || line.length === 1
      ? toLatLon(line[line.length >> 1])
      : getBoundsCenter(getLineBounds(line));
  return Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180 ? position : null;
}

function createLocalityIndex({
  places,
  municipalities,
  coordinates,
}: PlaceElements): LocalityIndex {
  const localities = new LocalityIndex();
  for (const { name, ways } of municipalities) {
    const lines = ways.map((nodeIds) => getLine(nodeIds, coordinates));
    const isComplete = lines.every((line, index) => line.length === ways[index].length);
    if (isComplete) localities.addMunicipality(name, lines);
  }
  for (const element of places) {
    const fields = element.description?.fields;
    const position = fields && TOWN_RADII_M[fields.category] && getPosition(element, coordinates);
    if (position) localities.addSettlement(fields.name, fields.category, position);
  }
  return localities;
}

/** Yields the parts of each street, and adds them to `streets`. */
function* createStreets(
  { streetWays, coordinates }: PlaceElements,
  localities: LocalityIndex,
  streets: StreetIndex,
): Generator<IndexedPlace> {
  const wayIndexesByName = new Map<string, number[]>();
  for (let index = 0; index < streetWays.length; index++) {
    const [name] = streetWays.get(index).names;
    if (name) appendToGroup(wayIndexesByName, name, index);
  }

  for (const [name, wayIndexes] of wayIndexesByName) {
    const ways = wayIndexes.map((index) => streetWays.get(index));
    const hasFrontage = ways.some((way) => way.hasFrontage);
    const streetLines = ways.map(({ id, names, nodeIds }) => {
      return { wayId: id, names, line: getLine(nodeIds, coordinates) };
    });
    for (const { id, names, position, shape } of createStreetParts(streetLines)) {
      if (hasFrontage) streets.addStreet(name, shape);
      const locality = localities.findLocality(position);
      const place = { id, name, category: "street", ...position, address: locality ?? "" };
      yield { place, names, locality, importance: STREET_IMPORTANCE, shape };
    }
  }
}

/** Yields the parts of each numbered road. They have no shape, so none becomes a pin's address. */
function* createNumberedRoads(
  { streetWays, coordinates }: PlaceElements,
  localities: LocalityIndex,
): Generator<IndexedPlace> {
  const wayIndexesByNumber = new Map<string, number[]>();
  for (let index = 0; index < streetWays.length; index++) {
    for (const roadNumber of streetWays.get(index).roadNumbers) {
      appendToGroup(wayIndexesByNumber, roadNumber, index);
    }
  }

  for (const [name, wayIndexes] of wayIndexesByNumber) {
    // "A 5" is also typed as "A5".
    const names = [name, name.replace(/[ -]/g, "")];
    const streetLines = wayIndexes.map((index) => {
      const { id, nodeIds } = streetWays.get(index);
      return { wayId: id, names, line: getLine(nodeIds, coordinates) };
    });
    for (const { id, position } of createStreetParts(streetLines)) {
      const locality = localities.findLocality(position);
      const address = locality ?? "";
      const place = { id: `${id}/${name}`, name, category: "street", ...position, address };
      yield { place, names, locality, importance: STREET_IMPORTANCE };
    }
  }
}

/** Yields the element as a place, and its address as another. Adds its postcode to `postcodes`. */
function* createElementPlaces(
  { id, description, address }: PlaceElement,
  position: LatLon,
  localities: LocalityIndex,
  streets: StreetIndex,
  postcodes: PostcodeIndex,
): Generator<IndexedPlace> {
  const { houseNumber, city, postcode } = address;
  const foundLocality = localities.findLocality(position);
  const town = city ?? foundLocality;
  const locality = joinParts([city, foundLocality, postcode], " ");
  const streetAddress =
    houseNumber && address.street && formatStreetAddress(houseNumber, address.street, position);
  if (postcode) postcodes.addAddress(postcode, town ?? "", position);

  if (description) {
    const { fields, ...indexFields } = description;
    const hasStreet = !CATEGORIES_WITHOUT_STREET.has(fields.category);
    const street = address.street ?? (hasStreet ? streets.findStreet(position) : undefined);
    const addressText = CATEGORIES_WITHOUT_LOCALITY.has(fields.category)
      ? ""
      : joinParts([streetAddress || street, town], ", ");
    const place = { id, ...fields, ...position, address: addressText };
    yield { place, ...indexFields, street, locality: addressText && locality };
  }

  if (streetAddress) {
    const place = {
      id: description ? `${id}/address` : id,
      name: streetAddress,
      category: "address",
      ...position,
      address: town ?? "",
    };
    const { street } = address;
    yield { place, names: [], houseNumber, street, locality, importance: ADDRESS_IMPORTANCE };
  }
}

/** Locates the elements, completes their addresses, and joins ways into streets. */
export function* createIndexedPlaces(elements: PlaceElements): Generator<IndexedPlace> {
  const localities = createLocalityIndex(elements);
  const streets = new StreetIndex();
  const postcodes = new PostcodeIndex();
  yield* createStreets(elements, localities, streets);
  yield* createNumberedRoads(elements, localities);
  for (const element of elements.places) {
    const position = getPosition(element, elements.coordinates);
    if (position) yield* createElementPlaces(element, position, localities, streets, postcodes);
  }
  yield* postcodes.createPlaces();
}
