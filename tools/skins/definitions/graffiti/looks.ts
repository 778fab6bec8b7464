import type { GraffitiPalette } from "./palette";
import { createColorReplacement, createGradientMap, keepColor } from "../../colors";
import type { LookDefinition } from "../../skin.types";

const BLACKLIGHT_WALL = createGradientMap(["#05010d", "#05010d", "#0c0520", "#2a1652"]);
const BLACKLIGHT_PAINT = createColorReplacement({ "#ff1f8f": "#d4ff1e" });
const STENCIL_INK = createGradientMap(["#111111", "#111111", "#8d8a85", "#ffffff"]);
const STENCIL_PAINT = createColorReplacement({ "#ff1f8f": "#ff3b2e" }, STENCIL_INK);

export const LOOKS: LookDefinition<GraffitiPalette>[] = [
  {
    slug: "daytime",
    name: "Daytime",
    controls: {
      surfaceColor: "#ffffff",
      textColor: "#141018",
      activeColor: "#ffd21f",
      activeTextColor: "#141018",
      borderColor: "#141018",
      borderWidth: 2.5,
      boxShadow: "3px 4px 0px #141018",
      bannerColor: "#6a2be0",
      bannerTextColor: "#ffffff",
      statusBarStyle: "dark",
    },
  },
  {
    slug: "blacklight",
    name: "Blacklight",
    controls: {
      surfaceColor: "#120826",
      textColor: "#f4ecff",
      activeColor: "#d4ff1e",
      activeTextColor: "#120826",
      borderColor: "#ff3df2",
      borderWidth: 2.5,
      boxShadow: "3px 4px 0px #6a2be0",
      statusBarStyle: "light",
    },
    recolor: createColorReplacement(
      {
        "#1463ff": "#0a0f4d",
        "#0b3cc4": "#1c2fd0",
        "#27e0ff": "#19f0ff",
        "#7be01b": "#06301f",
        "#2fa814": "#18c964",
        "#ffd21f": "#5a0f52",
        "#ffa21f": "#ff3df2",
        "#12aee0": "#0a6a94",
        "#f5f2ea": "#1b0f38",
        "#6a2be0": "#c414b8",
      },
      BLACKLIGHT_WALL,
    ),
    recolorSprites: {
      puck: BLACKLIGHT_PAINT,
      destination: BLACKLIGHT_PAINT,
      drip: BLACKLIGHT_PAINT,
      place: keepColor,
      water: createColorReplacement({
        "#1463ff": "#0a0f4d",
        "#0b3cc4": "#1c2fd0",
      }),
      "building-cyan": createColorReplacement({
        "#27e0ff": "#083a5c",
        "#12aee0": "#19c8ff",
      }),
      label: createColorReplacement({ "#6a2be0": "#c414b8" }),
      spray: () => "#8a4dff",
      fog: createGradientMap(["#05010d", "#1a0d38", "#5a34a8"]),
    },
    palette: {
      ink: "#05010d",
      outline: "#19f0ff",
      buildingInk: "#7a45e6",
      asphalt: "#0b0518",
      curb: "#9b6bff",
      pier: "#9b6bff",
      laneLine: "#ff3df2",
      water: "#1c2fd0",
      town: "#241247",
      field: "#0b2a24",
      beach: "#4a3a12",
      border: "#ff3df2",
      text: "#ffffff",
      textHalo: "#05010d",
      route: "#d4ff1e",
      routeInk: "#05010d",
      routeCasing: "#f7ffd6",
      mutedRoute: "#8a7fb0",
      warmPaint: "#ffd21f",
      greenPaint: "#7be01b",
      coolPaint: "#27e0ff",
      pinkPaint: "#ff9ccb",
      violetPaint: "#bb9bff",
    },
  },
  {
    slug: "stencil",
    name: "Stencil",
    controls: {
      surfaceColor: "#f7f5f0",
      textColor: "#111111",
      activeColor: "#111111",
      activeTextColor: "#ffffff",
      borderColor: "#111111",
      borderWidth: 2.5,
      boxShadow: "3px 4px 0px #ff3b2e",
      bannerColor: "#111111",
      bannerTextColor: "#ffffff",
      statusBarStyle: "dark",
    },
    recolor: STENCIL_PAINT,
    recolorSprites: {
      water: createColorReplacement(
        {
          "#1463ff": "#232326",
          "#0b3cc4": "#55555a",
        },
        STENCIL_INK,
      ),
      park: createColorReplacement({
        "#7be01b": "#e9e7e1",
        "#2fa814": "#8d8a85",
      }),
      building: createColorReplacement({
        "#ffd21f": "#ffffff",
        "#ffa21f": "#8d8a85",
        "#27e0ff": "#a5a29c",
        "#12aee0": "#5e5c58",
        "#f5f2ea": "#fbfaf7",
      }),
      label: createColorReplacement({ "#6a2be0": "#111111" }),
    },
    palette: {
      asphalt: "#6f6c68",
      pier: "#d9d6d0",
      buildingInk: "#3d3b39",
      laneLine: "#ffffff",
      water: "#232326",
      warmPaint: "#ffffff",
      greenPaint: "#ffffff",
      coolPaint: "#ffffff",
      pinkPaint: "#ffffff",
      violetPaint: "#ffffff",
      mutedRoute: "#e8b4ae",
    },
  },
];
