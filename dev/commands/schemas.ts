import { z } from "zod";

import type { RouteRequest } from "@/src/services/types/router.types";

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const routeRequestSchema: z.ZodType<RouteRequest> = z.object({
  origin: latLonSchema.extend({ headingDegrees: z.number().optional() }),
  destination: latLonSchema.extend({ placeId: z.string().optional() }),
  mode: z.enum(["drive", "walk", "cycle"]),
});
