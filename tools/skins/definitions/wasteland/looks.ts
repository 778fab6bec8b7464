import type { WastelandPalette } from "./palette";
import { createColorReplacement, createGradientMap } from "../../colors";
import type { LookDefinition } from "../../skin.types";

const AMBER_PHOSPHOR = createGradientMap(["#000000", "#2a1200", "#8a4a05", "#f59410", "#fff0c4"]);
/** Bright phosphor becomes dark ink. */
const DOT_MATRIX_INK = createGradientMap(["#fffef5", "#f1eedb", "#b0b5a0", "#4f5a60", "#10141f"]);
const RED_RIBBON = createColorReplacement({ "#d6ffd9": "#b3141f" }, DOT_MATRIX_INK);

export const LOOKS: LookDefinition<WastelandPalette>[] = [
  {
    slug: "phosphor",
    name: "Phosphor",
    controls: {
      surfaceColor: "#031007",
      textColor: "#5cf788",
      activeColor: "#38f06a",
      activeTextColor: "#031007",
      borderColor: "#38f06a",
      borderWidth: 1.5,
      boxShadow: "0px 0px 12px #38f06a55",
      bannerColor: "#031007",
      bannerTextColor: "#d6ffd9",
      statusBarStyle: "light",
      endButtonColor: "#0b3a19",
      endButtonTextColor: "#d6ffd9",
    },
  },
  {
    slug: "amber",
    name: "Amber",
    controls: {
      surfaceColor: "#160a00",
      textColor: "#ffb43d",
      activeColor: "#ffa81f",
      activeTextColor: "#160a00",
      borderColor: "#ffa81f",
      borderWidth: 1.5,
      boxShadow: "0px 0px 12px #ffa81f55",
      bannerColor: "#160a00",
      bannerTextColor: "#fff0c4",
      statusBarStyle: "light",
      endButtonColor: "#4a2400",
      endButtonTextColor: "#fff0c4",
    },
    recolor: AMBER_PHOSPHOR,
    palette: {
      phosphor: "#ffa81f",
      road: "#e08a10",
      text: "#ffcf7a",
      route: "#fff6dc",
    },
  },
  {
    slug: "printout",
    name: "Printout",
    controls: {
      surfaceColor: "#f8f6e8",
      textColor: "#1c222b",
      activeColor: "#1c222b",
      activeTextColor: "#f8f6e8",
      borderColor: "#1c222b",
      borderWidth: 1.5,
      boxShadow: "2px 2px 0px #1c222b55",
      bannerColor: "#1c222b",
      bannerTextColor: "#f8f6e8",
      statusBarStyle: "dark",
    },
    recolor: DOT_MATRIX_INK,
    recolorSprites: { puck: RED_RIBBON, destination: RED_RIBBON },
    palette: {
      road: "#7a8482",
      text: "#1c222b",
      route: "#b3141f",
      mutedRoute: "#c9a39a",
    },
  },
];
