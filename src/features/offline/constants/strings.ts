import { MAX_REGION_NAME_LENGTH, OUTDATED_AFTER_DAYS } from "./limits";
import type { FailureReason, PauseReason } from "../types/region.types";

export const OFFLINE_STRINGS = {
  title: "Offline",
  add: "Add",
  addLabel: "Add a region",
  mapsStored: "Maps stored",
  freeSpace: "Free space",
  emptyTitle: "No offline maps yet",
  emptyMessage:
    "Regions you download appear here. Their maps, search and directions work without a signal.",
  emptyAction: "Choose an area",
  loadErrorTitle: "Your regions could not be loaded",
  keepOpen: "Keep the app open while maps download.",
  chip: "Offline – download this area",
  proposalTitle: "The area on your map",
  formatProposalMessage: (area: string) => `${area}, not downloaded yet.`,
  proposalAction: "Download this area",
  proposalDismiss: "Dismiss",
  formatReadyToast: (name: string) => `${name} is ready to use offline`,
  commandFailed: "That change could not be saved. Try again.",
};

const PAUSE_REASONS: Record<PauseReason, string> = {
  user: "",
  offline: "Resumes when you’re online",
  background: "Resumes when you open the app",
  lowStorage: "Under 500 MB of space left",
};

const FAILURE_REASONS: Record<FailureReason, string> = {
  unreachable: "Map source unreachable",
  stalled: "The download timed out",
  corrupt: "The map data arrived damaged",
  unsupportedVersion: "Update the app to get this map",
  outsideMapData: "There is no map data here",
  tooLarge: "Over 2 GB: choose a smaller area",
  packLost: "The map is no longer on this phone",
  device: "Couldn’t save to this phone",
};

export const REGION_STRINGS = {
  queued: "Queued",
  queuedCaption: "Waiting for its turn",
  downloading: "Downloading",
  updating: "Updating",
  paused: "Paused",
  ready: "Ready",
  outdated: "Outdated",
  downloadFailed: "Download failed",
  updateFailed: "Update failed",
  preparing: "Preparing…",
  pauseReasons: PAUSE_REASONS,
  failureReasons: FAILURE_REASONS,
  formatProgress: (downloaded: string, total: string) => `${downloaded} of ${total}`,
  updatedToday: "Updated today",
  updatedYesterday: "Updated yesterday",
  formatUpdatedDate: (date: string) => `Updated ${date}`,
  formatProgressLabel: (name: string) => `Download of ${name}`,
  actionLabels: {
    pause: (name: string) => `Pause ${name}`,
    resume: (name: string) => `Resume ${name}`,
    retry: (name: string) => `Retry ${name}`,
    update: (name: string) => `Update ${name}`,
  },
  formatMenuLabel: (name: string) => `More options for ${name}`,
  outdatedMessage: `This map is over ${OUTDATED_AFTER_DAYS} days old. It still works, but roads and places may have changed.`,
  update: "Update",
  cancelUpdate: "Cancel update",
  rename: "Rename",
  renameTitle: "Rename region",
  save: "Save",
  delete: "Delete",
  formatDeleteTitle: (name: string) => `Delete ${name}?`,
  deleteMessage: "Its map, search and directions will need a signal again.",
  nameLabel: "Region name",
  nameError: `Enter a name of 1 to ${MAX_REGION_NAME_LENGTH} characters.`,
  defaultName: "My region",
};

export const SELECTOR_STRINGS = {
  estimatedSize: "Estimated size",
  unknownSize: "–",
  formatSelectedArea: (area: string) => `${area} selected`,
  formatLimits: (area: string, size: string) => `Limit: ${area} and ${size}`,
  problems: {
    formatAreaTooLarge: (area: string) => `Too large: the limit is ${area}`,
    formatSizeTooLarge: (size: string) => `Too large: the limit is ${size}`,
    outsideMapData: "There is no map data here",
    formatNoRoom: (size: string) => `No room: free up ${size}`,
  },
  sizeUnavailable: "The size appears once you’re online",
  hostUnavailable: "Map source unreachable",
  hint: "Drag the corners to fit",
  tooLargeHint: "Zoom in to fit",
  download: "Download",
  downloadLater: "Download when online",
  corners: {
    topLeft: "Top left corner",
    topRight: "Top right corner",
    bottomLeft: "Bottom left corner",
    bottomRight: "Bottom right corner",
  },
};
