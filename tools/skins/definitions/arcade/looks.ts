import type { ArcadePalette } from "./palette";
import { createColorReplacement } from "../../colors";
import type { LookDefinition } from "../../skin.types";

const GLACIER = createColorReplacement({
  "#000000": "#03102e",
  "#ffe000": "#7fd8ff",
  "#8a7a00": "#27568f",
  "#2440ff": "#6a4de6",
  "#3558ff": "#5a3fd0",
  "#1fd05a": "#e6f7ff",
  "#19e3ff": "#ffa32e",
  "#e6fdff": "#fff6d6",
  "#fff3c4": "#ffffff",
  "#1c1c4a": "#12305f",
  "#2a2a66": "#27568f",
  "#3d2a00": "#1c3a66",
});
const BUBBLEGUM = createColorReplacement({
  "#000000": "#fff0f6",
  "#ffe000": "#f0509b",
  "#8a7a00": "#f2b0cf",
  "#2440ff": "#1fa8d9",
  "#3558ff": "#4fc4ea",
  "#1fd05a": "#2fc48a",
  "#19e3ff": "#4a1fb8",
  "#e6fdff": "#7a4df0",
  "#ffffff": "#3a1466",
  "#fff3c4": "#ff9a2e",
  "#1c1c4a": "#f7cfe2",
  "#2a2a66": "#e6c2f5",
  "#3d2a00": "#ffe9b8",
});

export const LOOKS: LookDefinition<ArcadePalette>[] = [
  {
    slug: "maze",
    name: "Maze",
    controls: {
      surfaceColor: "#000000",
      textColor: "#ffe000",
      activeColor: "#ffe000",
      activeTextColor: "#000000",
      borderColor: "#ffe000",
      borderWidth: 2,
      boxShadow: "0px 0px 0px 2px #000000",
      bannerColor: "#000000",
      bannerTextColor: "#ffffff",
      statusBarStyle: "light",
    },
  },
  {
    slug: "glacier",
    name: "Glacier",
    controls: {
      surfaceColor: "#03102e",
      textColor: "#d9f4ff",
      activeColor: "#ffa32e",
      activeTextColor: "#03102e",
      borderColor: "#7fd8ff",
      borderWidth: 2,
      boxShadow: "0px 0px 0px 2px #03102e",
      statusBarStyle: "light",
    },
    recolor: GLACIER,
    palette: { waterText: "#b5a6ff" },
  },
  {
    slug: "bubblegum",
    name: "Bubblegum",
    controls: {
      surfaceColor: "#fff0f6",
      textColor: "#3a1466",
      activeColor: "#4a1fb8",
      activeTextColor: "#ffffff",
      borderColor: "#f0509b",
      borderWidth: 2,
      boxShadow: "0px 4px 0px #f0509b",
      bannerColor: "#4a1fb8",
      bannerTextColor: "#ffffff",
      statusBarStyle: "dark",
    },
    recolor: BUBBLEGUM,
    palette: {
      bannerText: "#24083f",
      waterText: "#0a6b94",
      mutedRoute: "#b5a3c9",
      warmPickup: "#d96a00",
      pinkPickup: "#d91f6b",
      greenPickup: "#0f9460",
      coolPickup: "#1f6fd9",
    },
  },
];
