import { PlaceTile } from "./format/placeTile";

let worldCitiesTile: PlaceTile | undefined;

function decodeBase64(base64: string): Uint8Array {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

/** Returns the tile that `npm run cities:build` generates. The first call loads it. */
export function loadWorldCities(): PlaceTile {
  worldCitiesTile ??= new PlaceTile(decodeBase64(require("@/assets/generated/worldCities.json")));
  return worldCitiesTile;
}
