import { act, fireEvent, screen } from "expo-router/testing-library";

import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { SEARCH_DEBOUNCE_MS } from "@/src/features/search/constants/searchLimits";
import { advanceTime } from "@/test/support/advanceTime";
import { renderApp } from "@/test/support/renderApp";
import { pressControl } from "@/test/support/screenActions";

/** Goes from the Map through Search, the Place Sheet and Route Preview to Navigation. */
async function startTrip() {
  const environment = await renderApp();
  await pressControl(/Where to/);
  fireEvent.changeText(screen.getByLabelText("Search places"), "cash machine");
  await advanceTime(SEARCH_DEBOUNCE_MS);
  await pressControl(/^Cash machine, /);
  await pressControl("Directions");
  await pressControl("Cycle", "radio");
  await pressControl("Start");
  return environment;
}

async function travelToDestination({ services, location }) {
  const { geometry } = getNavigationController(services).trip.getState().route;
  await act(() => location.travelLine(geometry, { speedMps: 5, timeScale: Infinity }));
  await advanceTime();
}

test("Start on the route to a search result speaks the first maneuver", async () => {
  const { speech } = await startTrip();

  expect(speech.speakText.mock.calls[0][0]).toContain("turn right onto Avenue de la Costa");
});

test("travelling the route shows the trip summary", async () => {
  await travelToDestination(await startTrip());

  expect(screen.getByText(/^Cycled from Rue Grimaldi/)).toBeVisible();
});

test("a trip's analytics events hold no coordinate or place name", async () => {
  const environment = await startTrip();

  await travelToDestination(environment);

  expect(environment.analyticsLog.entries.getState()).toEqual([
    { name: "settingChanged", setting: "travelMode" },
    { name: "navigationStarted", mode: "cycle" },
    { name: "navigationArrived", mode: "cycle" },
  ]);
});
