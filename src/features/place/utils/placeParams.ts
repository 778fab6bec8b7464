import { z } from "zod";

import type { Place } from "@/src/services/types/place.types";
import type { LatLon } from "@/src/types/geo.types";

const MAX_TEXT_LENGTH = 1000;

/** What the params of a place route refer to. */
export type PlaceTarget =
  | { kind: "place"; place: Place }
  /** A dropped pin, or a map icon when it has a `name`. */
  | { kind: "position"; position: LatLon; name?: string };

function createDegreesSchema(limitDegrees: number) {
  return z
    .string()
    .trim()
    .min(1)
    .transform(Number)
    .pipe(z.number().min(-limitDegrees).max(limitDegrees));
}

const latitudeParamSchema = createDegreesSchema(90);
const longitudeParamSchema = createDegreesSchema(180);

const textSchema = z.string().trim().max(MAX_TEXT_LENGTH).optional();

const placeParamsSchema = z.object({
  lat: latitudeParamSchema,
  lon: longitudeParamSchema,
  id: textSchema,
  name: textSchema,
  category: textSchema,
  address: textSchema,
  kbId: textSchema,
  openingHours: textSchema,
  phone: textSchema,
  website: textSchema,
});

export function toPlaceParams({ savedAt, ...place }: Place): Record<string, string> {
  return Object.fromEntries(
    Object.entries(place)
      .filter(([, value]) => value !== undefined && value !== "")
      .map(([key, value]) => [key, String(value)]),
  );
}

/** Returns null when `params`, which may come from a deep link, are invalid. */
export function parsePlaceParams(params: unknown): PlaceTarget | null {
  const { data } = placeParamsSchema.safeParse(params);
  if (!data) return null;

  const { id, name, category, address = "", lat, lon } = data;
  return id && name && category
    ? { kind: "place", place: { ...data, id, name, category, address } }
    : { kind: "position", position: { lat, lon }, name: name || undefined };
}

const originParamsSchema = z.object({
  originLat: latitudeParamSchema,
  originLon: longitudeParamSchema,
});

/** Returns the params of the origin that Route Preview uses when the user's position is unknown. */
export function toOriginParams({ lat, lon }: LatLon): Record<string, string> {
  return { originLat: String(lat), originLon: String(lon) };
}

export function parseOriginParams(params: unknown): LatLon | null {
  const { data } = originParamsSchema.safeParse(params);
  return data ? { lat: data.originLat, lon: data.originLon } : null;
}
