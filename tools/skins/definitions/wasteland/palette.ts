export const PALETTE = {
  screen: "#031007",
  dim: "#17803a",
  outline: "#178a3d",
  phosphor: "#38f06a",
  road: "#2fcf5c",
  text: "#9dffb0",
  route: "#d6ffd9",
  mutedRoute: "#4f8a5f",
};

export type WastelandPalette = typeof PALETTE;
