import { computeDigest, matchesDigest } from "./fileDigest";

const createBytes = (size) => Uint8Array.from({ length: size }, (_, index) => index % 251);

test.each([0, 1, 128 * 1024, 300_000])("matchesDigest accepts %i unchanged bytes", async (size) => {
  expect(await matchesDigest(createBytes(size), computeDigest(createBytes(size)))).toBe(true);
});

test("matchesDigest refuses a change in the last chunk", async () => {
  const bytes = createBytes(300_000);
  const digest = computeDigest(bytes);
  bytes[299_999]++;

  expect(await matchesDigest(bytes, digest)).toBe(false);
});
