import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";

import type { LatLon } from "@/src/types/geo.types";

export type WidgetSize = "small" | "medium";

/** No field is null or undefined, because iOS stores the content in a property list. */
export interface WidgetMapContent {
  kind: "map";
  imageUris: Record<WidgetSize, string>;
  /** Empty when unknown. */
  areaName: string;
  attribution: string;
  accessibilityLabel: string;
  surfaceColor: string;
  textColor: string;
  borderColor: string;
  borderWidth: number;
}

export interface WidgetMessageContent {
  kind: "message";
  title: string;
  message: string;
  surfaceColor: string;
  textColor: string;
  secondaryTextColor: string;
}

export type WidgetContent = WidgetMapContent | WidgetMessageContent;

export interface WidgetTimeline {
  current: WidgetContent;
  /** Replaces `current` at `startsAt`, in epoch milliseconds, even when the app is closed. */
  next?: { content: WidgetContent; startsAt: number };
}

export interface MapSnapshotRequest {
  style: StyleSpecification;
  center: LatLon;
  zoom: number;
  pitch: number;
  /** In points. */
  width: number;
  height: number;
}

/** The directory that the app shares with the widget. */
export interface WidgetStorage {
  readRecord: () => Promise<string | null>;
  writeRecord: (json: string) => Promise<void>;
  /** Stores a PNG data URI, and resolves with a URI that the widget can load. */
  writeImage: (name: string, dataUri: string) => Promise<string>;
  deleteImagesExcept: (keptUris: readonly string[]) => Promise<void>;
}

/** The platform's widget framework. */
export interface WidgetHost {
  platform: "ios" | "android";
  canRenderInBackground: boolean;
  /** Resolves with true where the platform does not report it. */
  isWidgetAdded: () => Promise<boolean>;
  /** Opens the launcher's prompt, and resolves with false when the launcher has none. */
  requestAddWidget?: () => Promise<boolean>;
  publishTimeline: (timeline: WidgetTimeline) => Promise<void>;
  /** `listener` runs when the system asks for content, and must publish a timeline. */
  setUpdateListener: (listener: () => Promise<void>) => void;
}

export interface HomeWidget {
  host: WidgetHost;
  storage: WidgetStorage;
  /** Resolves with a PNG data URI. It may never settle, so the caller aborts `signal`. */
  renderSnapshot: (request: MapSnapshotRequest, signal: AbortSignal) => Promise<string>;
}
