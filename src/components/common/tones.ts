import type { ColorName } from "@/src/constant/theme";

/** Fill and content color pairs with a contrast of at least 4.5:1 in both schemes. */
export const TONES = {
  primary: { fill: "primary", content: "onPrimary" },
  tint: { fill: "tint", content: "primary" },
  navy: { fill: "navy", content: "onNavy" },
  accent: { fill: "accent", content: "onAccent" },
  success: { fill: "successFill", content: "success" },
  warning: { fill: "warningFill", content: "warning" },
  danger: { fill: "dangerFill", content: "danger" },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
