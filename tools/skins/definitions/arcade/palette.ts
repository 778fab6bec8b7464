export const PALETTE = {
  screen: "#000000",
  wall: "#ffe000",
  dimWall: "#8a7a00",
  water: "#2440ff",
  park: "#1fd05a",
  beach: "#3d2a00",
  border: "#ff3d6e",
  text: "#ffffff",
  bannerText: "#000000",
  waterText: "#8fa4ff",
  route: "#19e3ff",
  routeCore: "#e6fdff",
  mutedRoute: "#6b7a8f",
  warmPickup: "#ff9a2e",
  pinkPickup: "#ff5c8a",
  greenPickup: "#3dff7a",
  coolPickup: "#7fb0ff",
};

export type ArcadePalette = typeof PALETTE;
