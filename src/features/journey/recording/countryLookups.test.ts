import { millisecondsInHour } from "date-fns/constants";

import { fakeReverseGeocoder } from "@/dev/fakes/fakeReverseGeocoder";
import { SAMPLE_POSITION } from "@/dev/location/createSimulatedLocation";
import { offsetPosition } from "@/src/utils/geo/spherical";
import { createJourneyFixture, createWalk, getNoon } from "@/test/support/journeyFixtures";

/** Records each batch with new services on one database, as separate launches do. */
async function countLookups(...batches) {
  const { database } = createJourneyFixture().services;
  const reverseGeocoder = { findCountryCode: jest.fn(fakeReverseGeocoder.findCountryCode) };
  for (const fixes of batches) {
    await createJourneyFixture({ services: { database, reverseGeocoder } }).recordFixes(fixes);
  }
  return reverseGeocoder.findCountryCode.mock.calls.length;
}

function createLaterWalk(northM, distanceM = 600) {
  const from = offsetPosition(SAMPLE_POSITION, 0, northM);
  return createWalk({ from, distanceM, startTs: getNoon(1) + 3 * millisecondsInHour });
}

test("the first fix of each day is looked up", async () => {
  expect(await countLookups(createWalk(), createWalk({ startTs: getNoon(2) }))).toBe(2);
});

test("a later launch within 10 km on the same day looks nothing up", async () => {
  expect(await countLookups(createWalk(), createLaterWalk(2000))).toBe(1);
});

test("a later launch over 10 km away looks its first fix up", async () => {
  expect(await countLookups(createWalk(), createLaterWalk(11_000).slice(0, 1))).toBe(2);
});

test("the 10 km add up across segments", async () => {
  expect(await countLookups(createWalk({ distanceM: 6000 }), createLaterWalk(7000, 4000))).toBe(2);
});
