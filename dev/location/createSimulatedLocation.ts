import type { Clock } from "@/src/services/types/device.types";
import type {
  Fix,
  LocationPermissions,
  LocationProvider,
  LocationUpdateOptions,
} from "@/src/services/types/location.types";
import type { Coordinate, LatLon } from "@/src/types/geo.types";
import { findProjections, getPositionAt, measureLine } from "@/src/utils/geo/measuredLine";
import { getBearingDegrees, getDistanceM } from "@/src/utils/geo/spherical";
import { createStore, type ReadableStore } from "@/src/utils/store";

import { findDeparturePath } from "./findDeparturePath";

/** Rue Suffren Reymond in La Condamine, Monaco. */
export const SAMPLE_POSITION: LatLon = { lat: 43.73429, lon: 7.41957 };

const FIX_INTERVAL_MS = 1000;
const PRECISE_ACCURACY_M = 5;
const APPROXIMATE_ACCURACY_M = 2000;
const JOIN_RADIUS_M = 40;
const DEPARTURE = { stepM: 6, clearanceM: 41, clearCount: 3 };

export type SimulatedPermission = "undetermined" | "granted" | "approximate" | "denied";

export interface SimulatedLocationState {
  position: LatLon;
  permission: SimulatedPermission;
  backgroundPermission: LocationPermissions["background"];
  /** What the simulated user answers to a system prompt. */
  promptAnswer: "granted" | "denied";
  /** False suppresses fixes while the position keeps moving, as in a tunnel. */
  hasSignal: boolean;
  isMoving: boolean;
  /** Null while updates are stopped. */
  updateOptions: LocationUpdateOptions | null;
  systemSettingsOpenCount: number;
}

export interface MoveOptions {
  /** Simulated seconds per real second. `Infinity` uses no timer. Default: 1. */
  timeScale?: number;
}

export interface TravelOptions extends MoveOptions {
  speedMps: number;
  /** Default: to the end of the line. */
  distanceM?: number;
}

/** Promises resolve once the consumers have handled the last fix, or the move was replaced. */
export interface SimulatedLocation extends LocationProvider {
  state: ReadableStore<SimulatedLocationState>;
  /** The app sees a changed permission at its next read: call `refreshPermissions`. */
  setConditions: (
    changes: Partial<
      Pick<
        SimulatedLocationState,
        "permission" | "backgroundPermission" | "promptAnswer" | "hasSignal"
      >
    >,
  ) => void;
  setPosition: (position: LatLon) => Promise<void>;
  /** Delivers `fixes` unchanged, as one batch. */
  emitFixes: (fixes: Fix[]) => Promise<void>;
  /** Starts at the nearest point of `line` when that is within 40 m, and at its start otherwise. */
  travelLine: (line: readonly Coordinate[], options: TravelOptions) => Promise<void>;
  /** Moves away until exactly three fixes were more than 40 m from `line`. */
  leaveLine: (line: readonly Coordinate[], options?: MoveOptions) => Promise<void>;
  stopMoving: () => void;
}

interface SimulatedLocationOptions {
  clock: Clock;
  /** Default: "undetermined". */
  permission?: SimulatedPermission;
  position?: LatLon;
  /** Repeats the position every second during navigation, as a receiver does. Default: false. */
  emitsIdleFixes?: boolean;
}

export function createSimulatedLocation({
  clock,
  permission = "undetermined",
  position = SAMPLE_POSITION,
  emitsIdleFixes = false,
}: SimulatedLocationOptions): SimulatedLocation {
  const state = createStore<SimulatedLocationState>({
    position,
    permission,
    backgroundPermission: "undetermined",
    promptAnswer: "granted",
    hasSignal: true,
    isMoving: false,
    updateOptions: null,
    systemSettingsOpenCount: 0,
  });
  let fixListener: (fixes: Fix[]) => Promise<void> = async () => undefined;
  let idleTimer: ReturnType<typeof setInterval> | undefined;
  let moveId = 0;
  let lastTs = 0;
  let lastClockTime = 0;

  function updateState(changes: Partial<SimulatedLocationState>): void {
    state.setState({ ...state.getState(), ...changes });
  }

  async function getPermissions(): Promise<LocationPermissions> {
    const current = state.getState();
    return {
      foreground: current.permission === "approximate" ? "granted" : current.permission,
      background: current.permission === "denied" ? "denied" : current.backgroundPermission,
      isPrecise: current.permission !== "approximate",
    };
  }

  function answerPrompt(key: "permission" | "backgroundPermission") {
    const current = state.getState();
    if (current[key] === "undetermined") updateState({ [key]: current.promptAnswer });
    return getPermissions();
  }

  /** Timestamps run ahead of the clock under time compression, so implied speeds stay real. */
  function getNextTs(): number {
    const clockTime = clock.getTime();
    const wasClockSetBack = clockTime < lastClockTime;
    lastClockTime = clockTime;
    lastTs = wasClockSetBack ? clockTime : Math.max(clockTime, lastTs + FIX_INTERVAL_MS);
    return lastTs;
  }

  async function emitFixes(fixes: Fix[]): Promise<void> {
    const current = state.getState();
    if (current.updateOptions && current.hasSignal && current.permission !== "denied") {
      await fixListener(fixes);
    }
  }

  function emitPosition(motion?: Pick<Fix, "speedMps" | "headingDegrees">): Promise<void> {
    const current = state.getState();
    const accuracyM =
      current.permission === "approximate" ? APPROXIMATE_ACCURACY_M : PRECISE_ACCURACY_M;
    return emitFixes([{ ...current.position, accuracyM, ts: getNextTs(), speedMps: 0, ...motion }]);
  }

  function stopMoving(): void {
    moveId++;
    updateState({ isMoving: false });
  }

  async function followPath(path: readonly LatLon[], { timeScale = 1 }: MoveOptions) {
    const currentMoveId = ++moveId;
    for (const nextPosition of path) {
      const previousPosition = state.getState().position;
      updateState({ position: nextPosition, isMoving: true });
      await emitPosition({
        speedMps: getDistanceM(previousPosition, nextPosition) / (FIX_INTERVAL_MS / 1000),
        headingDegrees: getBearingDegrees(previousPosition, nextPosition),
      });
      if (timeScale !== Infinity) {
        await new Promise((resolve) => setTimeout(resolve, FIX_INTERVAL_MS / timeScale));
      }
      if (moveId !== currentMoveId) return;
    }
    stopMoving();
  }

  return {
    state,
    setConditions: updateState,
    emitFixes,
    stopMoving,
    getPermissions,
    requestForegroundPermission: () => answerPrompt("permission"),
    requestBackgroundPermission: () => answerPrompt("backgroundPermission"),
    async openSystemSettings() {
      updateState({ systemSettingsOpenCount: state.getState().systemSettingsOpenCount + 1 });
    },
    setFixListener(listener) {
      fixListener = listener;
    },
    async startUpdates(updateOptions) {
      updateState({ updateOptions });
      clearInterval(idleTimer);
      if (emitsIdleFixes && updateOptions.accuracy === "navigation") {
        idleTimer = setInterval(() => state.getState().isMoving || emitPosition(), FIX_INTERVAL_MS);
      }
      if (!state.getState().isMoving) void emitPosition();
    },
    async stopUpdates() {
      updateState({ updateOptions: null });
      clearInterval(idleTimer);
    },
    setPosition({ lat, lon }) {
      stopMoving();
      updateState({ position: { lat, lon } });
      return emitPosition();
    },
    async travelLine(coordinates, { speedMps, distanceM = Infinity, ...moveOptions }) {
      if (!(speedMps > 0)) throw new RangeError(`speedMps is ${speedMps}; expected more than 0`);
      const line = measureLine(coordinates);
      const [nearest] = findProjections(line, state.getState().position, JOIN_RADIUS_M).sort(
        (first, second) => Math.round(first.distanceM - second.distanceM),
      );
      const startM = nearest?.offsetM ?? 0;
      const endM = Math.min(line.lengthM, startM + distanceM);
      const stepM = speedMps * (FIX_INTERVAL_MS / 1000);
      const path = Array.from({ length: Math.ceil((endM - startM) / stepM) }, (_, index) =>
        getPositionAt(line, Math.min(endM, startM + (index + 1) * stepM)),
      );
      updateState({ position: getPositionAt(line, startM) });
      await followPath(path, moveOptions);
    },
    async leaveLine(coordinates, moveOptions = {}) {
      const line = measureLine(coordinates);
      await followPath(findDeparturePath(line, state.getState().position, DEPARTURE), moveOptions);
    },
  };
}
