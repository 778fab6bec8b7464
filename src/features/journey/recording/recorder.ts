import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import type { NavigationEvent } from "@/src/features/navigation/types/navigation.types";
import { getLocationPipeline } from "@/src/services/location/locationPipeline";
import { memoizePerServices } from "@/src/services/memoizePerServices";
import type { Fix } from "@/src/services/types/location.types";
import type { Services } from "@/src/services/types/services.types";
import type { Settings } from "@/src/services/types/settings.types";
import type { Unsubscribe } from "@/src/utils/emitter";
import { createStore, type ReadableStore } from "@/src/utils/store";

import { recordBatch } from "./recordBatch";
import {
  deleteRecorderState,
  selectRecorderState,
  upsertRecorderState,
} from "./recorderStateTable";
import { getDayKey } from "../data/dayKeys";
import { getJourneyStore } from "../data/journeyStore";
import type { JourneyServices } from "../types/journey.types";

type RecorderMode = "off" | "foreground" | "background";

/** True from a failed write of the recorder until its next successful one. */
export const getRecordingFailure = memoizePerServices(() => createStore(false));

/** Records one non-empty batch of the location pipeline, as one transaction. */
export function recordFixes(
  services: JourneyServices & { settings: ReadableStore<Settings> },
  fixes: readonly Fix[],
): Promise<void> {
  const { fogEnabled, recordJourney } = services.settings.getState();
  const options = { fogEnabled, recordJourney, reverseGeocoder: services.reverseGeocoder };

  return getJourneyStore(services).runWrite(async (writer) => {
    const state = await selectRecorderState(writer.transaction);
    await upsertRecorderState(writer.transaction, await recordBatch(writer, state, fixes, options));
  });
}

function recordArrival(services: Services, { session }: NavigationEvent): Promise<void> {
  const route = { startedAt: session.startedAt, dayKey: getDayKey(services.clock.getTime()) };
  return getJourneyStore(services).runWrite((writer) => writer.addCompletedRoute(route));
}

/** Records fog and journey for the life of the process, while their settings are on. */
export function startRecorder(services: Services): void {
  const { database, settings } = services;
  const pipeline = getLocationPipeline(services);
  const hasFailed = getRecordingFailure(services);
  let mode: RecorderMode = "off";
  let removeConsumer: Unsubscribe | undefined;

  function reportOutcome(write: Promise<void>): Promise<void> {
    return write.then(
      () => hasFailed.setState(false),
      () => hasFailed.setState(true),
    );
  }

  function getRequiredMode(): RecorderMode {
    const { fogEnabled, recordJourney } = settings.getState();
    if (!fogEnabled && !recordJourney) return "off";
    return pipeline.permissions.getState()?.background === "granted" ? "background" : "foreground";
  }

  function updateConsumer(): void {
    if (mode === getRequiredMode()) return;
    mode = getRequiredMode();
    removeConsumer?.();
    if (mode === "off") {
      hasFailed.setState(false);
      // A state that remains after a failed delete only joins the next fix to the last segment.
      deleteRecorderState(database).catch(() => undefined);
      return;
    }
    removeConsumer = pipeline.addConsumer({
      accuracy: "balanced",
      continuesInBackground: mode === "background",
      handleFixes: (fixes) => reportOutcome(recordFixes(services, fixes)),
    });
  }

  pipeline.deferFixesUntil(
    settings.waitUntilLoaded().then(() => {
      settings.subscribe(updateConsumer);
      pipeline.permissions.subscribe(updateConsumer);
      updateConsumer();
    }),
  );
  getNavigationController(services).addEventListener(async (event) => {
    if (event.type !== "arrived" || !settings.getState().recordJourney) return;
    await reportOutcome(recordArrival(services, event));
  });
}
