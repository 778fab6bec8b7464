import type { CoastPalette } from "./palette";
import type { LookDefinition } from "../../skin.types";

export const LOOKS: LookDefinition<CoastPalette>[] = [
  {
    slug: "daytime",
    name: "Daytime",
    controls: {
      surfaceColor: "#fffdf6",
      textColor: "#12456b",
      activeColor: "#0b6f9c",
      activeTextColor: "#ffffff",
      borderColor: "#ffffff",
      borderWidth: 2,
      boxShadow: "0px 5px 14px #12456b45",
      bannerColor: "#0b6f9c",
      bannerTextColor: "#ffffff",
      statusBarStyle: "dark",
    },
  },
];
