import { wcagContrast } from "culori";

import { TONES } from "@/src/components/common/tones";

import { DARK_THEME, LIGHT_THEME } from "./theme";

const TEXT_COLORS = ["text", "textSecondary", "primary", "success", "warning", "danger"];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((color) => [
    [color, "background"],
    [color, "card"],
  ]),
  ...Object.values(TONES).map(({ content, fill }) => [content, fill]),
  ["onNavySecondary", "navy"],
  ["accent", "navy"],
  ...["inkBlue", "inkOrange", "inkPurple", "inkTeal"].map((ink) => [ink, "card"]),
  ...["badgeBlue", "badgeGreen", "badgeRed"].map((fill) => ["onNavy", fill]),
  ["onBadgeLocked", "badgeLocked"],
];

describe.each([
  ["light", LIGHT_THEME.colors],
  ["dark", DARK_THEME.colors],
])("%s theme", (_scheme, colors) => {
  test.each(TEXT_PAIRS)("%s on %s has a contrast of at least 4.5:1", (foreground, background) => {
    expect(wcagContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test("outline on card has a contrast of at least 3:1", () => {
    expect(wcagContrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
