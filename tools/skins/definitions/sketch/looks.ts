import type { SketchPalette } from "./palette";
import type { LookDefinition } from "../../skin.types";

export const LOOKS: LookDefinition<SketchPalette>[] = [
  {
    slug: "notebook",
    name: "Notebook",
    controls: {
      surfaceColor: "#fffdf5",
      textColor: "#23366e",
      activeColor: "#ffe81a",
      activeTextColor: "#23366e",
      borderColor: "#23366e",
      borderWidth: 2,
      boxShadow: "2px 3px 0px #23366e",
      bannerColor: "#23366e",
      bannerTextColor: "#fffdf5",
      statusBarStyle: "dark",
    },
  },
];
