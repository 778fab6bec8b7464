import type { ArtDecoPalette } from "./palette";
import { createColorAdjustment, createColorReplacement } from "../../colors";
import type { LookDefinition } from "../../skin.types";

const EMERALD_LACQUER = createColorReplacement({
  "#24160b": "#04201a",
  "#96703c": "#146650",
  "#866233": "#105a46",
  "#55502a": "#0a3d2e",
  "#a89a4c": "#3fa37a",
  "#3d2712": "#06301f",
  "#2e1e10": "#04201a",
  "#a98248": "#1f8a66",
  "#8f1220": "#3d1470",
});
const SILVER_SCREEN = createColorReplacement(
  { "#9c0f22": "#b00d24", "#8f1220": "#b00d24" },
  createColorAdjustment({ chromaScale: 0, tint: { color: "#6b7f9c", ratio: 0.08 } }),
);

export const LOOKS: LookDefinition<ArtDecoPalette>[] = [
  {
    slug: "gilded",
    name: "Gilded",
    controls: {
      surfaceColor: "#24160b",
      textColor: "#f9dc86",
      activeColor: "#f2c85c",
      activeTextColor: "#24160b",
      borderColor: "#d9a93f",
      borderWidth: 1.5,
      boxShadow: "0px 4px 10px #24160b99",
      statusBarStyle: "light",
    },
  },
  {
    slug: "emerald",
    name: "Emerald",
    controls: {
      surfaceColor: "#04201a",
      textColor: "#f9dc86",
      activeColor: "#f2c85c",
      activeTextColor: "#04201a",
      borderColor: "#d9a93f",
      borderWidth: 1.5,
      boxShadow: "0px 4px 10px #04201a99",
      statusBarStyle: "light",
    },
    recolor: EMERALD_LACQUER,
    palette: {
      town: "#2a8a68",
      field: "#0f5540",
      service: "#7fc4a3",
      route: "#3d1470",
      mutedRoute: "#5f7a70",
    },
  },
  {
    slug: "silver-screen",
    name: "Silver screen",
    controls: {
      surfaceColor: "#17191d",
      textColor: "#eef0f4",
      activeColor: "#eef0f4",
      activeTextColor: "#17191d",
      borderColor: "#aab0bb",
      borderWidth: 1.5,
      boxShadow: "0px 4px 10px #00000099",
      statusBarStyle: "light",
    },
    recolor: SILVER_SCREEN,
  },
];
