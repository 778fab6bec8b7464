const LIGHT_COLORS = {
  background: "#F8FAFD",
  card: "#FFFFFF",
  divider: "#E9EDF3",
  /** Borders and tracks of controls; 3:1 against `card`. */
  outline: "#8591A5",
  tint: "#E8EEF7",
  scrim: "#0B142499",
  text: "#111827",
  textSecondary: "#6B7280",

  primary: "#1A3A6B",
  onPrimary: "#FFFFFF",
  iconOnPrimary: "#FFE06E",
  accent: "#FFE06E",
  onAccent: "#1A3A6B",
  /** Brand surfaces that stay navy in both schemes. */
  navy: "#1A3A6B",
  onNavy: "#FFFFFF",
  onNavySecondary: "#C9D7EE",
  navyDivider: "#FFFFFF33",

  success: "#17694A",
  successFill: "#E1F3EA",
  warning: "#8A5300",
  warningFill: "#FFF4CC",
  danger: "#9E1B32",
  dangerFill: "#FBE9EC",

  illustrationLight: "#DCE7F7",
  illustrationDark: "#C5D6F0",

  heatmapNone: "#EAEFF6",
  heatmapLow: "#BCCDE8",
  heatmapMedium: "#6F93C9",
  heatmapHigh: "#1A3A6B",
  inkBlue: "#1A3A6B",
  inkOrange: "#A8480C",
  inkPurple: "#5B3FA8",
  inkTeal: "#0B6670",
  badgeBlue: "#0B6F9C",
  badgeGreen: "#17694A",
  badgeRed: "#B93A14",
  badgeLocked: "#E9EDF3",
  onBadgeLocked: "#566174",
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: "#0B1424",
  card: "#15233B",
  divider: "#24365A",
  outline: "#6578A0",
  tint: "#22355A",
  scrim: "#000000B3",
  text: "#F3F6FB",
  textSecondary: "#A9B7CE",

  primary: "#FFE06E",
  onPrimary: "#12284B",
  iconOnPrimary: "#12284B",
  accent: "#FFE06E",
  onAccent: "#1A3A6B",
  navy: "#214780",
  onNavy: "#FFFFFF",
  onNavySecondary: "#C9D7EE",
  navyDivider: "#FFFFFF33",

  success: "#6FDBA9",
  successFill: "#123A30",
  warning: "#FFCF70",
  warningFill: "#3B2F10",
  danger: "#FF9DAC",
  dangerFill: "#431A28",

  illustrationLight: "#1D3154",
  illustrationDark: "#294372",

  heatmapNone: "#1F3050",
  heatmapLow: "#35568F",
  heatmapMedium: "#6F93C9",
  heatmapHigh: "#D5E3FA",
  inkBlue: "#9DBDF2",
  inkOrange: "#FFB27A",
  inkPurple: "#C3B0FF",
  inkTeal: "#74D6E0",
  badgeBlue: "#0D77A6",
  badgeGreen: "#1C7E59",
  badgeRed: "#C4421A",
  badgeLocked: "#24365A",
  onBadgeLocked: "#A9B7CE",
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** CSS box-shadow values for the `boxShadow` style. */
  shadows: Record<"card" | "summary" | "tabBar" | "sheet", string>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: "0 4px 14px #1A3A6B14",
    summary: "0 8px 18px #1A3A6B38",
    tabBar: "0 8px 22px #1A3A6B30",
    sheet: "0 -6px 24px #0000002E",
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  shadows: {
    card: "0 4px 14px #00000033",
    summary: "0 8px 18px #00000055",
    tabBar: "0 8px 22px #00000099",
    sheet: "0 -6px 24px #00000066",
  },
};

/** Each weight is its own family, because Android does not select a custom font by `fontWeight`. */
export const FONT_FAMILIES = {
  medium: "PlusJakartaSans_500Medium",
  semiBold: "PlusJakartaSans_600SemiBold",
  bold: "PlusJakartaSans_700Bold",
  extraBold: "PlusJakartaSans_800ExtraBold",
  handwriting: "Caveat_700Bold",
} as const;

export const TYPOGRAPHY = {
  statistic: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 36, lineHeight: 43 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  section: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
  attribution: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 10, lineHeight: 14 },
} as const;

export const MAX_FONT_SCALE = 2;
/** For text that is already large, which iOS and Android also scale less than body text. */
export const MAX_DISPLAY_FONT_SCALE = 1.5;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, screenMargin: 16 } as const;

export const RADII = {
  tile: 12,
  thumbnail: 14,
  button: 16,
  card: 20,
  sheet: 24,
  pill: 999,
} as const;

export const SIZES = {
  touchTarget: 44,
  mapButton: 48,
  searchBar: 52,
  button: 54,
  row: 54,
  iconTile: 40,
  tabBar: 58,
} as const;

export const OPACITIES = { pressed: 0.7, disabled: 0.45 } as const;

export const INDICATOR_SPRING = { damping: 24, stiffness: 260, mass: 0.9 } as const;
