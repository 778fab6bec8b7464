import { getTileAt } from "@/src/utils/geo/tiles";
import { CENTER, createMemoryBuild } from "@/test/support/placeFixtures";

import { createPlaceDetails } from "./createPlaceDetails";
import { encodeDetailsTile } from "./format/detailsTile";

const THUMBNAIL = {
  bytes: Uint8Array.of(255, 216, 255),
  mimeType: "image/jpeg",
  author: "Zoë",
  license: "CC BY 4.0",
};

async function createDetailsBuild() {
  const build = createMemoryBuild();
  const bytes = encodeDetailsTile([
    { kbId: "Q1", description: "A castle", thumbnail: THUMBNAIL },
    { kbId: "Q2", description: "A museum" },
  ]);
  await build.createTileWriter("details")(getTileAt(CENTER, 12), bytes);
  return build;
}

function getDescription(build, kbId) {
  const placeDetails = createPlaceDetails({ mapData: { getBuilds: async () => [build] } });
  return placeDetails.getDescription({ ...CENTER, kbId });
}

describe("getDescription", () => {
  it("returns the description and the credited image", async () => {
    expect(await getDescription(await createDetailsBuild(), "Q1")).toEqual({
      description: "A castle",
      image: { uri: "data:image/jpeg;base64,/9j/", author: "Zoë", license: "CC BY 4.0" },
    });
  });

  it("returns a description that has no image", async () => {
    expect(await getDescription(await createDetailsBuild(), "Q2")).toEqual({
      description: "A museum",
    });
  });

  it("returns null for an id that the map data lacks", async () => {
    expect(await getDescription(await createDetailsBuild(), "Q3")).toBeNull();
  });

  it("reads no tile for a place without an id", async () => {
    const build = await createDetailsBuild();
    await getDescription(build, undefined);
    expect(build.readTile).not.toHaveBeenCalled();
  });

  it("returns null when the tile is unreachable", async () => {
    const build = await createDetailsBuild();
    build.isReachable = () => false;
    expect(await getDescription(build, "Q1")).toBeNull();
  });
});
