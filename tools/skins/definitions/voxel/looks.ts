import type { VoxelPalette } from "./palette";
import {
  createColorAdjustment,
  createColorReplacement,
  createGradientMap,
  keepColor,
} from "../../colors";
import type { LookDefinition } from "../../skin.types";


const MOONLIGHT = createColorAdjustment({
  lightnessRange: [0.08, 0.55],
  chromaScale: 0.6,
  tint: { color: "#1a2a6b", ratio: 0.3 },
});
const DESERT_ROUTE = createColorReplacement({
  "#f5402c": "#6a3df0",
  "#ff9a70": "#b9a0ff",
  "#8a1408": "#2c1280",
});

export const LOOKS: LookDefinition<VoxelPalette>[] = [
  {
    slug: "meadow",
    name: "Meadow",
    controls: {
      surfaceColor: "#1c4a22",
      textColor: "#f4ffe6",
      activeColor: "#ffd21f",
      activeTextColor: "#2a1400",
      borderColor: "#0c2a12",
      borderWidth: 3,
      boxShadow: "3px 4px 0px #0c2a12",
      statusBarStyle: "light",
    },
  },
  {
    slug: "nightfall",
    name: "Nightfall",
    controls: {
      surfaceColor: "#121a38",
      textColor: "#eef2ff",
      activeColor: "#ffc83c",
      activeTextColor: "#1c1200",
      borderColor: "#05081a",
      borderWidth: 3,
      boxShadow: "3px 4px 0px #05081a",
      statusBarStyle: "light",
    },
    recolor: MOONLIGHT,
    recolorSprites: {
      puck: keepColor,
      heading: keepColor,
      destination: keepColor,
      route: createColorReplacement({
        "#f5402c": "#ffc83c",
        "#ff9a70": "#fff3b8",
        "#8a1408": "#c46a0a",
      }),
    },
    palette: {
      window: "#ffd95c",
      road: "#8a93b8",
      text: "#f4f7ff",
      halo: "#0b1028",
      signText: "#ffffff",
      waterText: "#a8d8ff",
      route: "#ffc83c",
      routeEdge: "#120a00",
      routeOutline: "#ffe9a8",
      mutedRoute: "#6b6f8a",
      marker: "#ffffff",
    },
  },
  {
    slug: "dunes",
    name: "Dunes",
    controls: {
      surfaceColor: "#fff1cf",
      textColor: "#4a2410",
      activeColor: "#0d7a78",
      activeTextColor: "#ffffff",
      borderColor: "#4a2410",
      borderWidth: 3,
      boxShadow: "3px 4px 0px #4a2410",
      bannerColor: "#8a3c1a",
      bannerTextColor: "#fff1cf",
      statusBarStyle: "dark",
    },
    recolorSprites: {
      grass: createColorReplacement({
        "#6cc43e": "#ecc878",
        "#70c842": "#f0ce80",
      }),
      water: createColorReplacement({ "#2492e0": "#1fbfb8" }),
      label: createColorReplacement({
        "#0c2a12": "#4a2410",
        "#1f6b2e": "#a3481f",
        "#6cc43e": "#e8935a",
      }),
      fog: createGradientMap(["#6b3a14", "#b9803f", "#fbe9c0"]),
      route: DESERT_ROUTE,
    },
    palette: {
      ink: "#4a2410",
      road: "#fff8e6",
      curb: "#9a6430",
      path: "#fbe6b0",
      sand: "#fbe6b0",
      dirt: "#b5562c",
      lawn: "#a8b84a",
      leaves: "#6f9a3c",
      field: "#d9b85c",
      town: "#dca468",
      river: "#1fbfb8",
      shadow: "#5a2c08",
      woodWall: "#c9773f",
      stoneWall: "#dcb27a",
      plasterWall: "#f7e3bb",
      window: "#4a2410",
      brickRoof: "#d98a4e",
      slateRoof: "#2fa8a8",
      tealRoof: "#fbf0d6",
      strawRoof: "#b5562c",
      text: "#4a2410",
      waterText: "#0a5a58",
      route: "#a88cff",
      routeEdge: "#1a0a4a",
    },
  },
];
