import type { Side, TravelMode } from "@/src/services/types/router.types";

const TRAVELLED_VERBS: Record<TravelMode, string> = {
  drive: "Drove",
  walk: "Walked",
  cycle: "Cycled",
};

export const NAVIGATION_STRINGS = {
  startNeedsLocation: "Turn on location to start navigation.",
  startNeedsPreciseLocation: "Turn on precise location to start navigation.",

  now: "Now",
  then: "Then",
  formatRoundaboutExit: (exitNumber: number, name: string) => `Exit ${exitNumber} · ${name}`,
  formatManeuverLabel: (distance: string, instruction: string) => `In ${distance}: ${instruction}`,
  timeLeft: "left",
  distanceLeft: "to go",
  arrivalTime: "arrival",
  formatTripLabel: (duration: string, distance: string, arrivalTime: string) =>
    `${duration} left, ${distance} to go, arrive ${arrivalTime}`,
  end: "End",
  endLabel: "End navigation",
  mute: "Mute voice",
  unmute: "Unmute voice",
  showOverview: "Show whole route",
  recenter: "Recentre",

  waitingTitle: "Waiting for GPS",
  waitingMessage: "A clear view of the sky helps",
  weakSignalTitle: "Weak GPS signal",
  weakSignalMessage: "Your position is an estimate",
  reroutingTitle: "Rerouting…",
  reroutingMessage: "Finding a new way from here",
  noConnectionTitle: "No connection – follow the line",
  formatRetryCountdown: (seconds: number) => `Trying again in ${seconds} s`,
  retrying: "Trying again…",
  locationOffTitle: "Location is off",
  preciseLocationOffTitle: "Precise location is off",
  locationOffMessage: "Guidance is paused",
  openSettings: "Settings",

  confirmEndTitle: "End navigation?",
  formatConfirmEndMessage: (destinationName: string) =>
    `You’re still on your way to ${destinationName}.`,
  confirmEnd: "End trip",
  confirmEndCancel: "Keep going",

  arrivedTitle: "You have arrived!",
  formatArrivalSide: (side: Side) => `It’s on your ${side}`,
  formatTripCaption: (mode: TravelMode, originName: string, date: string) =>
    `${TRAVELLED_VERBS[mode]}${originName ? ` from ${originName}` : ""} · ${date}`,
  distance: "Distance",
  time: "Time",
  done: "Done",
} as const;

export const BACKGROUND_LOCATION_STRINGS = {
  title: "Keep exploring with the app closed?",
  message:
    "Allow location all the time, and the fog lifts and your journey records while your phone is in your pocket. Guidance also picks up again if your phone closes the app. Your position stays on this phone.",
  confirmLabel: "Continue",
  cancelLabel: "Not now",
} as const;

export const VOICE_STRINGS = {
  formatNowPrompt: (instruction: string) => `${instruction}.`,
  formatSequencePrompt: (instruction: string, clause: string) => `${instruction}, then ${clause}.`,
  formatPreparePrompt: (distance: string, clause: string) => `In ${distance}, ${clause}.`,
  formatContinuePrompt: (distance: string) => `Continue for ${distance}.`,
  arriveClause: "you will arrive at your destination",
  formatArrivalPrompt: (side?: Side) => `You have arrived.${side ? ` It’s on your ${side}.` : ""}`,
  rerouting: "Rerouting.",
  noConnection: "No connection. Follow the line.",

  formatMeters: (count: number) => `${count} metres`,
  formatKilometers: (count: number) => (count === 1 ? "1 kilometre" : `${count} kilometres`),
  formatFeet: (count: number) => `${count} feet`,
  quarterMiles: ["a quarter of a mile", "half a mile", "three quarters of a mile"],
  formatMiles: (count: number) => (count === 1 ? "1 mile" : `${count} miles`),
} as const;
