import { z } from "zod";

import { LIGHT_THEME } from "@/src/constant/theme";
import type { WidgetMessageContent, WidgetTimeline } from "@/src/services/types/homeWidget.types";

import { WIDGET_STRINGS } from "../constants/strings";

export const REFRESH_INTERVAL_MS = 15 * 60_000;

const frameSchema = z.object({
  /** Epoch milliseconds. */
  startsAt: z.number(),
  scene: z.object({
    position: z.object({ lat: z.number(), lon: z.number() }),
    skinId: z.string(),
    lookId: z.string(),
    hasFog: z.boolean(),
  }),
  content: z.object({
    kind: z.literal("map"),
    imageUris: z.object({ small: z.string(), medium: z.string() }),
    areaName: z.string(),
    attribution: z.string(),
    accessibilityLabel: z.string(),
    surfaceColor: z.string(),
    textColor: z.string(),
    borderColor: z.string(),
    borderWidth: z.number(),
  }),
});

const recordSchema = z.object({
  version: z.literal(1),
  isLocationDenied: z.boolean(),
  current: frameSchema.nullable(),
  next: frameSchema.nullable(),
});

/** A rendered map, and the time from which the widget shows it. */
export type WidgetFrame = z.infer<typeof frameSchema>;
/** What a frame depicts. */
export type WidgetScene = WidgetFrame["scene"];
export type WidgetRecord = z.infer<typeof recordSchema>;

export const EMPTY_RECORD: WidgetRecord = {
  version: 1,
  isLocationDenied: false,
  current: null,
  next: null,
};

/** Throws when `json` is not a record of this version. */
export function parseRecord(json: string): WidgetRecord {
  return recordSchema.parse(JSON.parse(json));
}

/** Makes the next frame current once it is due, or once the clock has been set back. */
export function advanceRecord(record: WidgetRecord, now: number): WidgetRecord {
  const { next } = record;
  if (!next) return record;
  const isWaiting = now < next.startsAt && next.startsAt <= now + REFRESH_INTERVAL_MS;
  return isWaiting ? record : { ...record, current: next, next: null };
}

/** Adds a frame that starts at the earliest time that `REFRESH_INTERVAL_MS` allows. */
export function scheduleFrame(
  record: WidgetRecord,
  frame: Omit<WidgetFrame, "startsAt">,
  now: number,
): WidgetRecord {
  const { current } = advanceRecord(record, now);
  const startsAt = current
    ? Math.max(now, Math.min(now, current.startsAt) + REFRESH_INTERVAL_MS)
    : now;
  return advanceRecord({ ...record, current, next: { ...frame, startsAt } }, now);
}

export function getImageUris({ current, next }: WidgetRecord): string[] {
  return [current, next].flatMap((frame) => Object.values(frame?.content.imageUris ?? {}));
}

function createMessage(isLocationDenied: boolean): WidgetMessageContent {
  const { navy, onNavy, onNavySecondary } = LIGHT_THEME.colors;
  return {
    kind: "message",
    title: isLocationDenied ? WIDGET_STRINGS.locationOffTitle : WIDGET_STRINGS.noPositionTitle,
    message: isLocationDenied
      ? WIDGET_STRINGS.locationOffMessage
      : WIDGET_STRINGS.noPositionMessage,
    surfaceColor: navy,
    textColor: onNavy,
    secondaryTextColor: onNavySecondary,
  };
}

export function getTimeline({ current, next, isLocationDenied }: WidgetRecord): WidgetTimeline {
  return {
    current: current?.content ?? createMessage(isLocationDenied),
    next: next ? { content: next.content, startsAt: next.startsAt } : undefined,
  };
}
