import type { FuturisticPalette } from "./palette";
import {
  createColorAdjustment,
  createColorReplacement,
  createGradientMap,
  keepColor,
} from "../../colors";
import type { LookDefinition } from "../../skin.types";

const RUST_SCALE = createGradientMap(["#0a0203", "#240607", "#a32a14", "#ff8a4d", "#fff0dc"]);
const ICE_MARKER = createColorReplacement({
  "#ff8a1e": "#3de8ff",
  "#e85500": "#0a8fd9",
  "#03101f": "#160405",
  "#031423": "#160405",
  "#2ee6ff": "#ff8a4d",
});
const LABORATORY = createColorAdjustment({ lightnessRange: [1.1, 0.3], chromaScale: 0.6 });

export const LOOKS: LookDefinition<FuturisticPalette>[] = [
  {
    slug: "hologram",
    name: "Hologram",
    controls: {
      surfaceColor: "#031423",
      textColor: "#dffcff",
      activeColor: "#2ee6ff",
      activeTextColor: "#03101f",
      borderColor: "#2ee6ff",
      borderWidth: 1.5,
      boxShadow: "0px 0px 12px #00b4ff66",
      statusBarStyle: "light",
    },
  },
  {
    slug: "red-planet",
    name: "Red planet",
    controls: {
      surfaceColor: "#1c0607",
      textColor: "#ffe9dc",
      activeColor: "#3de8ff",
      activeTextColor: "#160405",
      borderColor: "#ff6a3d",
      borderWidth: 1.5,
      boxShadow: "0px 0px 12px #ff4a1f66",
      statusBarStyle: "light",
    },
    recolor: RUST_SCALE,
    recolorSprites: { puck: ICE_MARKER, destination: ICE_MARKER, chevron: ICE_MARKER },
    palette: {
      roadGlow: "#ff3d14",
      rail: "#ffb48a",
      parkEdge: "#ffd24a",
      routeGlow: "#00b4ff",
      route: "#3de8ff",
      routeCore: "#eafdff",
      mutedRoute: "#6f8f9c",
    },
  },
  {
    slug: "clean-room",
    name: "Clean room",
    controls: {
      surfaceColor: "#f7fcff",
      textColor: "#0d2a45",
      activeColor: "#0a62c4",
      activeTextColor: "#ffffff",
      borderColor: "#7fb8e6",
      borderWidth: 1.5,
      boxShadow: "0px 2px 12px #0a62c440",
      bannerColor: "#0d2a45",
      bannerTextColor: "#f7fcff",
      statusBarStyle: "dark",
    },
    recolor: LABORATORY,
    recolorSprites: {
      puck: createColorReplacement({ "#dffcff": "#0d2a45", "#2ee6ff": "#0a62c4" }),
      destination: keepColor,
      node: () => "#2f9cf0",
      chevron: () => "#ffffff",
      hex: createGradientMap(["#e6f4ff", "#c4e4fb", "#7fc0f2", "#ffffff"]),
      park: createColorReplacement({
        "#03261f": "#d9f7ec",
        "#12b58a": "#6fd4b5",
      }),
    },
    palette: {
      void: "#f7fcff",
      volume: "#ffffff",
      lowWire: "#c4d4e3",
      midWire: "#9fb8d1",
      highWire: "#6f9cc9",
      roadGlow: "#b5dcff",
      rail: "#4f94d4",
      channel: "#ffffff",
      pulse: "#2f9cf0",
      shore: "#1670c4",
      parkEdge: "#2fb58f",
      text: "#0d2a45",
      heading: "#0d2a45",
      routeGlow: "#ffa35c",
      route: "#b53300",
      routeCore: "#e04a00",
      routeInk: "#ffffff",
      mutedRoute: "#8593a8",
    },
  },
];
