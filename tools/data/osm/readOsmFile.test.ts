import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { writeOsmFile } from "@/test/support/routing/writeOsmFile";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

import { readOsmFile } from "./readOsmFile";

const createDirectory = setUpTemporaryDirectories();

const ELEMENTS = [
  { type: "node", id: 12_000_000_001, lat: 43.7384, lon: -7.4246, tags: { name: "Café" } },
  { type: "way", id: 2, refs: [12_000_000_001, 7], tags: { highway: "path" } },
  { type: "relation", id: 3, members: [{ type: "way", ref: 2, role: "from" }] },
];

function writeExtract(changeBytes = (bytes) => bytes) {
  const extractPath = path.join(createDirectory(), "extract.osm.pbf");
  writeOsmFile(extractPath, ELEMENTS);
  writeFileSync(extractPath, changeBytes(readFileSync(extractPath)));
  return extractPath;
}

it("visits nodes, ways and relations in file order", async () => {
  const elements = [];
  const addElement = (element) => elements.push(element);
  await readOsmFile(writeExtract(), {
    onNode: addElement,
    onWay: addElement,
    onRelation: addElement,
  });
  expect(elements).toEqual(ELEMENTS);
});

it("rejects a missing file", async () => {
  const extractPath = path.join(createDirectory(), "absent.osm.pbf");
  await expect(readOsmFile(extractPath, {})).rejects.toThrow("does not exist");
});

it.each([
  ["an empty file", () => "", "is not an OpenStreetMap PBF file"],
  ["an XML file", () => '<?xml version="1.0"?><osm/>', "is not an OpenStreetMap PBF file"],
  ["a truncated file", (bytes) => bytes.subarray(0, -3), "is truncated"],
  ["a corrupt block", (bytes) => bytes.fill(0, bytes.length - 8), "has an unreadable block"],
])("rejects %s", async (_, changeBytes, expectedMessage) => {
  await expect(readOsmFile(writeExtract(changeBytes), {})).rejects.toThrow(expectedMessage);
});
