import type { FrontierPalette } from "./palette";
import { createColorReplacement, createGradientMap } from "../../colors";
import type { LookDefinition } from "../../skin.types";


const ATLAS_INK = createColorReplacement({
  "#f0dfb4": "#fbf3dc",
  "#b98a48": "#e2c68e",
  "#8a5c22": "#c9b58a",
  "#4a3018": "#2c3a4a",
  "#cdc6a0": "#a5d2d0",
  "#5c5236": "#3f7f8c",
  "#c4b679": "#b5cf8a",
  "#c2b27a": "#7fae6a",
  "#ecd8a8": "#f6c9bc",
  "#6b4820": "#c9766a",
  "#c9a868": "#d9a441",
  "#5a2c08": "#8a6a3a",
  "#a98550": "#d8cba8",
  "#e3cb98": "#fbf5e3",
  "#5c3d1c": "#6b7a86",
});
/** Swaps ink and paper: gold tooling on dark leather. */
const TOOLED_LEATHER = createGradientMap(["#ffe9b0", "#e0ad5a", "#6b4322", "#1c0f08"]);
const CAMPFIRE_MARKER = createColorReplacement({ "#9e1b12": "#e8501c" });

export const LOOKS: LookDefinition<FrontierPalette>[] = [
  {
    slug: "parchment",
    name: "Parchment",
    controls: {
      surfaceColor: "#fbf0d0",
      textColor: "#4a3018",
      activeColor: "#8c140e",
      activeTextColor: "#fbf0d0",
      borderColor: "#4a3018",
      borderWidth: 1.5,
      boxShadow: "0px 3px 8px #4a301866",
      bannerColor: "#4a3018",
      bannerTextColor: "#fbf0d0",
      statusBarStyle: "dark",
    },
  },
  {
    slug: "atlas",
    name: "Tinted atlas",
    controls: {
      surfaceColor: "#fffaea",
      textColor: "#2c3a4a",
      activeColor: "#1f6673",
      activeTextColor: "#fffaea",
      borderColor: "#2c3a4a",
      borderWidth: 1.5,
      boxShadow: "0px 3px 8px #2c3a4a55",
      bannerColor: "#1f6673",
      bannerTextColor: "#fffaea",
      statusBarStyle: "dark",
    },
    recolor: ATLAS_INK,
    palette: {
      buildingInk: "#8c4f48",
      road: "#fff6cf",
      rut: "#c29a3e",
      river: "#5fa9b3",
      field: "#e6e6ae",
      text: "#1a2430",
      halo: "#fffaea",
      bannerText: "#1a2430",
      waterText: "#1f5561",
      route: "#1b2f6b",
      routeCasing: "#fffaea",
      mutedRoute: "#8593ad",
    },
  },
  {
    slug: "campfire",
    name: "Campfire",
    controls: {
      surfaceColor: "#24140a",
      textColor: "#f5d9a0",
      activeColor: "#ff9a3c",
      activeTextColor: "#1c0f08",
      borderColor: "#c8944a",
      borderWidth: 1.5,
      boxShadow: "0px 3px 12px #000000aa",
      statusBarStyle: "light",
    },
    recolor: createColorReplacement(
      {
        "#f0dfb4": "#33200f",
        "#b98a48": "#52300f",
        "#6b4820": "#7a5226",
        "#8a5c22": "#120800",
        "#cdc6a0": "#101c20",
        "#5c5236": "#3f6066",
        "#c4b679": "#2a2c12",
        "#c2b27a": "#3c4018",
        "#ecd8a8": "#3d2410",
      },
      TOOLED_LEATHER,
    ),
    recolorSprites: {
      puck: CAMPFIRE_MARKER,
      destination: CAMPFIRE_MARKER,
      fog: createColorReplacement({
        "#a98550": "#170d06",
        "#e3cb98": "#3d2614",
        "#5c3d1c": "#8a6636",
      }),
      overlay: () => "#050200",
    },
    palette: {
      ink: "#c8944a",
      buildingInk: "#8a5e2c",
      road: "#1c0f08",
      rut: "#8a6636",
      river: "#3f6066",
      field: "#38300f",
      text: "#ffe9bd",
      halo: "#1c0f08",
      bannerText: "#ffe9bd",
      waterText: "#a8cdd0",
      route: "#ffc266",
      routeCasing: "#1c0f08",
      mutedRoute: "#8a7458",
    },
  },
];
