import type { ColorName } from "@/src/constant/theme";
import type { IconName } from "@/src/types/icon.types";

import type { AchievementId } from "../types/journey.types";

interface BadgeDesign {
  icon: IconName;
  fill: ColorName;
  content: ColorName;
  rotationDegrees: number;
}

const COUNTRY_COLORS = { fill: "badgeBlue", content: "onNavy" } as const;
const STREAK_COLORS = { fill: "badgeRed", content: "onNavy" } as const;
const AREA_COLORS = { fill: "badgeGreen", content: "onNavy" } as const;

export const BADGE_DESIGNS: Record<AchievementId, BadgeDesign> = {
  "first-navigation": {
    icon: "mdi:flag-checkered",
    fill: "accent",
    content: "onAccent",
    rotationDegrees: -7,
  },
  "countries-1": { icon: "mdi:map-marker-star", ...COUNTRY_COLORS, rotationDegrees: 4 },
  "countries-5": { icon: "mdi:earth", ...COUNTRY_COLORS, rotationDegrees: -6 },
  "countries-10": { icon: "mdi:passport", ...COUNTRY_COLORS, rotationDegrees: 5 },
  "countries-25": { icon: "mdi:airplane", ...COUNTRY_COLORS, rotationDegrees: -4 },
  "streak-7": { icon: "mdi:fire", ...STREAK_COLORS, rotationDegrees: 5 },
  "streak-30": { icon: "mdi:calendar-star", ...STREAK_COLORS, rotationDegrees: -5 },
  "area-1": { icon: "mdi:compass", ...AREA_COLORS, rotationDegrees: 6 },
  "area-10": { icon: "mdi:binoculars", ...AREA_COLORS, rotationDegrees: -4 },
  "area-100": { icon: "mdi:map", ...AREA_COLORS, rotationDegrees: 3 },
};
