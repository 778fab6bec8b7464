/** The ids of the layers that draw tappable place icons. Every style has all of them. */
export const PLACE_LAYER_IDS = ["places-minor", "places-major", "peaks", "airports"] as const;

/** Name attributes, preferred first. Planetiler writes `name`; tilemaker only `name:latin`. */
export const NAME_ATTRIBUTES = ["name", "name:latin"] as const;

/** Returns the name of a tapped place feature, or "" when it has none. */
export function getPlaceFeatureName(properties: Record<string, unknown> | null): string {
  const name = NAME_ATTRIBUTES.map((attribute) => properties?.[attribute]).find(Boolean);
  return typeof name === "string" ? name : "";
}
