import { createJourneyFixture } from "@/test/support/journeyFixtures";

import { loadDemoJourney } from "./loadDemoJourney";

test("the demo journey earns achievements without announcing them", async () => {
  const { services, journey } = createJourneyFixture();

  await loadDemoJourney(services);

  const { achievements } = await journey.getOverview();
  expect(achievements.find(({ id }) => id === "streak-7").earnedAt).not.toBeNull();
  expect(journey.unannouncedAchievementIds.getState()).toEqual([]);
});
