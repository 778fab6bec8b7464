import { createWalk, recordBatches } from "@/test/support/journeyFixtures";
import { setTimeZone } from "@/test/support/setTimeZone";

afterEach(() => setTimeZone());

describe("time zones", () => {
  const getDayKeys = async ({ journey }) =>
    (await journey.getOverview()).days.map((day) => day.dayKey);
  const startTs = Date.UTC(2026, 2, 1, 10, 30);

  test.each([
    ["Pacific/Kiritimati", "2026-03-02"],
    ["Pacific/Pago_Pago", "2026-02-28"],
  ])("a walk in %s belongs to the local day", async (timeZone, expectedDayKey) => {
    setTimeZone(timeZone);

    expect(await getDayKeys(await recordBatches(createWalk({ startTs })))).toEqual([
      expectedDayKey,
    ]);
  });

  test("a recorded day stays when the time zone changes", async () => {
    setTimeZone("Pacific/Kiritimati");
    const fixture = await recordBatches(createWalk({ startTs }));

    setTimeZone("Pacific/Pago_Pago");

    expect(await getDayKeys(fixture)).toEqual(["2026-03-02"]);
  });

  test("a streak continues across daylight saving that starts at midnight", async () => {
    setTimeZone("America/Santiago");
    const startTimes = [7, 8, 9].map((day) => new Date(2024, 8, day).getTime());
    expect(new Date(startTimes[1]).getHours()).toBe(1);

    const fixture = await recordBatches(...startTimes.map((ts) => createWalk({ startTs: ts })));

    expect((await fixture.getTotals()).longestStreak).toBe(3);
  });
});
