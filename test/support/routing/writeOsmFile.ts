import { closeSync, openSync, writeSync } from "node:fs";
import { deflateSync } from "node:zlib";

import { PbfWriter } from "pbf";

import type { OsmElement } from "@/tools/data/osm/osm.types";

// The field numbers below are those of fileformat.proto and osmformat.proto.
const ELEMENTS_PER_BLOCK = 8_000;
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };
const MEMBER_TYPES = ["node", "way", "relation"];

function toDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function writeElement(writer: PbfWriter, element: OsmElement, addString: (text: string) => number) {
  const tags = Object.entries(element.tags ?? {});
  if (element.type === "node") writer.writeSVarintField(1, element.id);
  else writer.writeVarintField(1, element.id);
  writer.writePackedVarint(
    2,
    tags.map(([key]) => addString(key)),
  );
  writer.writePackedVarint(
    3,
    tags.map(([, value = ""]) => addString(value)),
  );

  if (element.type === "node") {
    writer.writeSVarintField(8, Math.round(element.lat * 1e7));
    writer.writeSVarintField(9, Math.round(element.lon * 1e7));
  } else if (element.type === "way") {
    writer.writePackedSVarint(8, toDeltas(element.refs));
  } else {
    const { members } = element;
    writer.writePackedVarint(
      8,
      members.map(({ role }) => addString(role)),
    );
    writer.writePackedSVarint(9, toDeltas(members.map(({ ref }) => ref)));
    writer.writePackedVarint(
      10,
      members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
    );
  }
}

function encodeDataBlock(elements: OsmElement[]): Uint8Array {
  const stringIndices = new Map([["", 0]]);
  function addString(text: string): number {
    const index = stringIndices.get(text) ?? stringIndices.size;
    stringIndices.set(text, index);
    return index;
  }

  const group = new PbfWriter();
  for (const element of elements) {
    group.writeMessage(
      GROUP_FIELDS[element.type],
      () => writeElement(group, element, addString),
      null,
    );
  }
  const stringTable = new PbfWriter();
  for (const text of stringIndices.keys()) stringTable.writeStringField(1, text);

  const block = new PbfWriter();
  block.writeBytesField(1, stringTable.finish());
  block.writeBytesField(2, group.finish());
  return block.finish();
}

function encodeBlob(type: string, content: Uint8Array): Buffer {
  const blob = new PbfWriter();
  blob.writeVarintField(2, content.length);
  blob.writeBytesField(3, deflateSync(content));
  const blobBytes = blob.finish();

  const header = new PbfWriter();
  header.writeStringField(1, type);
  header.writeVarintField(3, blobBytes.length);
  const headerBytes = header.finish();

  const headerSize = Buffer.alloc(4);
  headerSize.writeUInt32BE(headerBytes.length);
  return Buffer.concat([headerSize, headerBytes, blobBytes]);
}

/** Writes `elements` in the given order as an `.osm.pbf` file without a header bounding box. */
export function writeOsmFile(path: string, elements: Iterable<OsmElement>): void {
  const file = openSync(path, "w");
  const header = new PbfWriter();
  header.writeStringField(4, "OsmSchema-V0.6");
  writeSync(file, encodeBlob("OSMHeader", header.finish()));

  let block: OsmElement[] = [];
  for (const element of elements) {
    if (block.length === ELEMENTS_PER_BLOCK || (block[0] && block[0].type !== element.type)) {
      writeSync(file, encodeBlob("OSMData", encodeDataBlock(block)));
      block = [];
    }
    block.push(element);
  }
  writeSync(file, encodeBlob("OSMData", encodeDataBlock(block)));
  closeSync(file);
}
