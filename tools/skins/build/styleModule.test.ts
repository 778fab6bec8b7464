import { readFileSync } from "node:fs";
import path from "node:path";

import { BUNDLED_SKINS } from "@/src/features/skins/utils/bundledSkins";

import { getLookPaths } from "./lookPaths";
import { OUTPUT_DIRECTORY } from "../paths";

test.each(BUNDLED_SKINS)("each look of $id loads the style of its JSON file", ({ id, looks }) => {
  for (const look of looks) {
    const json = readFileSync(path.join(OUTPUT_DIRECTORY, id, getLookPaths(look).style), "utf8");

    expect(look.loadStyle()).toEqual(JSON.parse(json));
  }
});
