import { loadAsciiMap } from "@/test/support/routing/testRouter";

const MAP = {
  drawing: "a--b--c",
  ways: { ab: { name: "Mill Lane" }, bc: { name: "Mill Tunnel", tunnel: "yes" } },
};

/** The tiles of `MAP` from a builder without the tunnel flag. Devices store such tiles. */
const BASE64_TILES_WITHOUT_TUNNEL_FLAG = {
  "13/4400/2687":
    "V0dSVAENsCL/FAICAgENsSL/FAEGAACYAm4AMmQAqgFsAJgCbgAyZACqAWwADQ8cCU1pbGwgTGFuZQAAAAtNaWxsIFR1bm5lbAAAAIDf4wzQIsDYiDIAAuAAAAACAQQgYCAAAAAAAdwL3AsCAQECAQECAQEAAAAA",
  "13/4401/2687":
    "V0dSVAENsSL/FAEBAQENsCL/FAEGAACYAm4AMmQAqgFsAJgCbgAyZACqAWwABAQAAAAAoKTkDMDYiDIB4AEAAgBgAAAAAQEBAQEBAAAA",
};

it.each(["drive", "cycle", "walk"])(
  "routes mode %s on stored tiles whose labels have no tunnel flag",
  async (mode) => {
    const { build, findRoute, getNodeNames } = await loadAsciiMap(MAP);
    build.tiles.clear();
    for (const [key, base64] of Object.entries(BASE64_TILES_WITHOUT_TUNNEL_FLAG)) {
      build.tiles.set(key, new Uint8Array(Buffer.from(base64, "base64")));
    }

    const route = await findRoute("a", "c", mode);

    expect(getNodeNames(route)).toBe("abc");
    expect(route.streetNames.map(({ name }) => name)).toEqual(["Mill Lane", "Mill Tunnel"]);
  },
);
