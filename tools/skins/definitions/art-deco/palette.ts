export const PALETTE = {
  ink: "#24160b",
  gold: "#d9a93f",
  brightGold: "#f2c85c",
  town: "#b58a3e",
  field: "#7a6832",
  beach: "#d8bd88",
  shadow: "#3d2712",
  inlay: "#8a5f1c",
  road: "#f7e9c4",
  pinstripe: "#a87c2c",
  service: "#d8bd88",
  text: "#24160b",
  halo: "#f7e9c4",
  plaqueText: "#f9dc86",
  route: "#9c0f22",
  routeCasing: "#fff6dc",
  mutedRoute: "#7a6a5c",
};

export type ArtDecoPalette = typeof PALETTE;
