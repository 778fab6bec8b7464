import { act, screen } from "@testing-library/react-native";

import { createDestination, createRoute, toPosition } from "@/test/support/navigationFixtures";
import { renderApp } from "@/test/support/renderApp";

import { getNavigationController } from "../controller/navigationController";

it("gives screen readers all three figures of a trip of over an hour", async () => {
  // prettier-ignore
  const route = createRoute([[0, 0], [0, 90_000]]);
  const { services, location } = await renderApp();

  await act(async () => {
    await location.setPosition(toPosition([0, 0]));
    getNavigationController(services).startNavigation(route, createDestination(route));
  });

  expect(await screen.findByLabelText(/^\d h.* left, 90.* km to go, arrive \d/)).toBeOnTheScreen();
});
