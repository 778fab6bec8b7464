import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { createFixesAlong } from "@/dev/journey/createFixesAlong";
import { toCoordinate } from "@/src/utils/geo/spherical";
import { createWalk, getNoon, LONDON, recordBatches, TURIN } from "@/test/support/journeyFixtures";

describe("a flight from Turin over France to London", () => {
  const departure = createWalk({ from: TURIN });
  const createFlight = (intervalMs, startTs = departure.at(-1).ts + millisecondsInMinute) =>
    createFixesAlong([departure.at(-1), LONDON].map(toCoordinate), {
      startTs,
      speedMps: 240,
      intervalMs,
    });
  const arrival = createWalk({ from: LONDON, startTs: getNoon(1) + 10 * millisecondsInHour });

  test.each([10_000, 10 * millisecondsInMinute])(
    "with a fix every %d ms counts neither France nor its cells",
    async (intervalMs) => {
      const flight = createFlight(intervalMs);

      const fixture = await recordBatches(departure, ...flight.map((fix) => [fix]), arrival);

      expect(await fixture.getCountryCodes()).toEqual(["IT", "GB"]);
      expect(await fixture.getTotals()).toEqual(
        await (await recordBatches(departure, arrival)).getTotals(),
      );
    },
  );

  test("a first fix in the air is dropped for its reported speed", async () => {
    const { getCellCount } = await recordBatches([{ ...createWalk()[0], speedMps: 240 }]);

    expect(await getCellCount()).toBe(0);
  });

  test("a few fixes in the air, hours from any other, add no country", async () => {
    const flight = createFlight(10_000, getNoon(1) + 5 * millisecondsInHour).slice(200, 204);

    const fixture = await recordBatches([...departure, ...flight, ...arrival]);

    expect(await fixture.getCountryCodes()).toEqual(["IT", "GB"]);
  });
});
