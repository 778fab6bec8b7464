import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { advanceTime } from "@/test/support/advanceTime";
import { createDestination, createRoute } from "@/test/support/navigationFixtures";
import { renderApp } from "@/test/support/renderApp";
import { pressControl } from "@/test/support/screenActions";

// prettier-ignore
const ROUTE = createRoute([[0, 0], [0, 500]]);

test("the Map tab shows the Map screen after the trip ended on another tab", async () => {
  const { services } = await renderApp();
  const navigation = getNavigationController(services);
  await act(async () => navigation.startNavigation(ROUTE, createDestination(ROUTE)));
  act(() => router.navigate("/settings"));
  await advanceTime();
  await act(async () => navigation.endNavigation());

  await pressControl("Map", "tab");

  expect(screen).toHavePathname("/");
});
