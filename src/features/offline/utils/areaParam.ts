import { z } from "zod";

import type { MapViewport } from "@/src/services/types/mapView.types";
import type { Bounds } from "@/src/types/geo.types";
import { getBoundsAround } from "@/src/utils/geo/bounds";

import { getDimensionsM } from "./regionGeometry";

/** A street-level view is too small to be worth downloading alone. */
const MIN_PROPOSAL_RADIUS_M = 2_500;

const longitudeSchema = z.number().min(-180).max(180);
const latitudeSchema = z.number().min(-90).max(90);
const boundsSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([west, south, east, north]) => west !== east && south < north);

/** Returns the `area` route parameter, "west,south,east,north", that proposes the map's view. */
export function createAreaParam({ bounds, center }: MapViewport): string {
  const { heightM } = getDimensionsM(bounds);
  const area =
    heightM < 2 * MIN_PROPOSAL_RADIUS_M ? getBoundsAround(center, MIN_PROPOSAL_RADIUS_M) : bounds;
  return area.map((degrees) => degrees.toFixed(5)).join();
}

/** Returns null for a missing or invalid parameter, which a deep link can supply. */
export function parseAreaParam(param: unknown): Bounds | null {
  if (typeof param !== "string") return null;
  return boundsSchema.safeParse(param.split(",").map(Number)).data ?? null;
}
