import type { Page } from "@playwright/test";

import type { TravelMode } from "@/src/services/types/router.types";

import { expect, type OpenAppOptions } from "./fixtures";
import { pressButton } from "./pressButton";

const CASINO_PARAMS = new URLSearchParams({
  id: "way/1",
  name: "Casino de Monte-Carlo",
  category: "casino",
  lat: "43.7392",
  lon: "7.4281",
});

/** Returns the options that open Route Preview for a trip of about 1 km across Monaco. */
export function getPreviewOptions(
  travelMode: TravelMode,
  settings?: OpenAppOptions["settings"],
): OpenAppOptions {
  return { path: `/route-preview?${CASINO_PARAMS}`, settings: { travelMode, ...settings } };
}

export async function pressStart(page: Page) {
  await page.getByTestId("route-row").first().waitFor();
  await pressButton(page, "Start");
  await expect(page.getByTestId("maneuver-banner")).toBeVisible();
}

/** Travels without waiting between fixes; to the end when `distanceM` is omitted. */
export function travelRoute(page: Page, options: { speedMps: number; distanceM?: number }) {
  return page.evaluate((travelOptions) => {
    const { geometry } = wanderglyph.navigation.trip.getState().route;
    return wanderglyph.location.travelLine(geometry, { ...travelOptions, timeScale: Infinity });
  }, options);
}

/** Moves until three fixes were more than 40 m from the route. */
export function leaveRoute(page: Page) {
  return page.evaluate(() => {
    const { geometry } = wanderglyph.navigation.trip.getState().route;
    return wanderglyph.location.leaveLine(geometry, { timeScale: Infinity });
  });
}

/** Returns a handle to the list of session states from now on, without repetitions. */
export function recordSessionStates(page: Page) {
  return page.evaluateHandle(() => {
    const { session } = wanderglyph.navigation;
    const states = [session.getState()?.state];
    session.subscribe(() => {
      const state = session.getState()?.state;
      if (state !== states.at(-1)) states.push(state);
    });
    return states;
  });
}

export function getSpokenTexts(page: Page) {
  return page.evaluate(() => wanderglyph.spokenTexts.getState());
}
