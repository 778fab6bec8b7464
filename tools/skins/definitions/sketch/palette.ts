export const PALETTE = {
  paper: "#fbf8ee",
  pen: "#23366e",
  pencil: "#45434a",
  text: "#14204a",
  noteText: "#14204a",
  blueCrayon: "#3f9be8",
  waterWash: "#e2eef6",
  waterText: "#1b5fa8",
  redPen: "#c4161f",
  highlighter: "#ffe81a",
  mutedRoute: "#a9a7ad",
  warmMarker: "#ffc58a",
  pinkMarker: "#ffb3c1",
  greenMarker: "#b9e8a8",
  blueMarker: "#b5d8f7",
  violetMarker: "#d9c6f5",
};

export type SketchPalette = typeof PALETTE;
