import { act, screen } from "expo-router/testing-library";

import { getMainMap } from "@/src/features/map/hooks/useMainMap";
import { advanceTime } from "@/test/support/advanceTime";
import { openScreen, pressControl } from "@/test/support/screenActions";

test("a tap on the map closes the Skin Picker and keeps the Place Sheet beneath it", async () => {
  const { services } = await openScreen("/place?lat=43.73&lon=7.42");
  await pressControl("Change skin");

  act(() => getMainMap(services).binding.emitEvent("backgroundPress", { lat: 43.74, lon: 7.42 }));
  await advanceTime();

  expect(screen.queryByTestId("skin-picker")).toBeNull();
  expect(screen).toHavePathname("/place");
});
