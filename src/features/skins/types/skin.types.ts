/** Colors and fonts of the controls that float over the map. */
export interface ControlTheme {
  surfaceColor: string;
  textColor: string;
  activeColor: string;
  activeTextColor: string;
  borderColor: string;
  borderWidth: number;
  /** A CSS box-shadow value. */
  boxShadow: string;
  bannerColor: string;
  bannerTextColor: string;
  warningColor: string;
  warningTextColor: string;
  endButtonColor: string;
  endButtonTextColor: string;
  displayFont: ControlFont;
  /** Also used for digits. */
  bodyFont: ControlFont;
  statusBarStyle: "light" | "dark";
}

export interface ControlFont {
  family: string;
  /** Font size multiplier that evens out the visual size of different faces. */
  sizeScale: number;
}

export interface Look {
  id: string;
  skinId: string;
  name: string;
  isFree: boolean;
  controls: ControlTheme;
}

export interface Skin {
  id: string;
  name: string;
  styleVersion: number;
  supports3D: boolean;
  /** The first look is the free default. */
  looks: Look[];
}
