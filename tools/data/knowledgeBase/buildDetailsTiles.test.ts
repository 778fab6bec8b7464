import { createPlaceDetails } from "@/src/features/search/engine/createPlaceDetails";
import { offsetPosition } from "@/src/utils/geo/spherical";
import { CENTER, createMemoryBuild } from "@/test/support/placeFixtures";
import { startMockWikibase } from "@/test/support/startMockWikibase";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

import { buildDetailsTiles } from "./buildDetailsTiles";

const createDirectory = setUpTemporaryDirectories();

describe("buildDetailsTiles", () => {
  const links = [1, 2, 3, 4, 5].map((number) => ({
    kbId: `Q${number}`,
    ...offsetPosition(CENTER, 90, 1000 * number),
  }));
  const build = createMemoryBuild();

  beforeAll(async () => {
    const images = [{ fileName: "Large.jpg" }];
    const wikibase = await startMockWikibase({
      entities: Object.fromEntries(links.map(({ kbId }) => [kbId, { description: kbId, images }])),
      files: { "Large.jpg": { bytes: Buffer.alloc(300_000), license: "CC0" } },
    });
    const context = {
      writeTile: build.createTileWriter("details"),
      reportProgress: () => undefined,
    };
    const options = { apiUrl: wikibase.apiUrl, cacheDirectory: createDirectory() };
    await buildDetailsTiles(context, links, options).finally(wikibase.close);
  });

  it("splits an area until each tile is under 1 MB", () => {
    expect(Math.max(...[...build.tiles.values()].map(({ length }) => length))).toBeLessThan(1e6);
  });

  it("puts each entry where the app looks for it", async () => {
    const placeDetails = createPlaceDetails({ mapData: { getBuilds: async () => [build] } });
    const results = await Promise.all(links.map(placeDetails.getDescription));
    expect(results.map(({ description }) => description)).toEqual(["Q1", "Q2", "Q3", "Q4", "Q5"]);
  });
});
