export const PALETTE = {
  paper: "#f0dfb4",
  ink: "#4a3018",
  buildingInk: "#4a3018",
  road: "#fbf0d0",
  rut: "#8a6636",
  river: "#8f8a63",
  field: "#d9cd96",
  beach: "#f6e3a6",
  text: "#1c1005",
  halo: "#fbf0d0",
  bannerText: "#2b1a0a",
  waterText: "#3f3a22",
  route: "#8c140e",
  routeCasing: "#fbf0d0",
  mutedRoute: "#a58a62",
};

export type FrontierPalette = typeof PALETTE;
