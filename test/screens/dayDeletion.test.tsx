import { act, screen } from "expo-router/testing-library";

import { createFixesAlong } from "@/dev/journey/createFixesAlong";
import { getJourney } from "@/src/features/journey/data/journey";
import { recordFixes } from "@/src/features/journey/recording/recorder";
import { advanceTime } from "@/test/support/advanceTime";
import { openScreen, pressControl } from "@/test/support/screenActions";

// prettier-ignore
const WALK = [[7.4196, 43.731], [7.4196, 43.7364]];

test("Day Detail keeps showing a deleted day until the screen has closed", async () => {
  const { services } = await openScreen("/journey/history", { permission: "denied" });
  const journey = getJourney(services);
  const startTs = new Date(2024, 4, 18, 12).getTime();
  await act(() => recordFixes(services, createFixesAlong(WALK, { startTs })));
  await advanceTime();
  await pressControl(/18 May/);

  await act(() => journey.deleteDay("2024-05-18"));
  await advanceTime();

  expect(screen.getByTestId("day-sheet")).toBeOnTheScreen();
});
