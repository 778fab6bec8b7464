import { PbfReader, PbfWriter } from "pbf";

import type { TravelMode } from "@/src/services/types/router.types";
import type { TileId } from "@/src/types/geo.types";

import {
  assertValid,
  forEachChunk,
  readBlobColumn,
  readByteColumn,
  readCount,
  readDeltaColumn,
  readList,
  readUnsignedColumn,
  writeBlobColumn,
  writeDeltaColumn,
  writeList,
  writeUnsignedColumn,
  type BlobColumn,
  type Checkpoint,
  type ColumnSource,
} from "./columns";
import { mapTravelModes, readRoadType, writeRoadType, type RoadType } from "./roadType";

/** "WGRT" as a little-endian integer. */
const MAGIC_NUMBER = 0x54524757;
const FORMAT_VERSION = 1;
const HEADER_SIZE = 5;
const EDGE_LENGTH_LIMIT = 2 ** 28;

export interface TurnRule {
  /** Both arcs leave the node of the turn; the traveler arrives against `entryArc`. */
  entryArc: number;
  exitArc: number;
  /** A combination of `FORBIDDEN_TURN_FLAGS` and `PRIVATE_TURN_FLAGS`. */
  flags: number;
}

/**
 * The nodes of one tile with all of their edges, as columns. Edge `e` has the arcs `2e` (forward)
 * and `2e + 1` (backward).
 *
 * An edge between two tiles has a record in both, and both tiles list their common edges in the
 * same order. One record is a stub: its length is 0, and it has no shape and no label.
 */
export interface RoutingTile {
  id: TileId;
  neighbors: TileId[];
  roadTypes: RoadType[];
  labels: BlobColumn;
  nodeLons: Int32Array;
  nodeLats: Int32Array;
  nodeFlags: Uint8Array;
  /**
   * The node that each arc leaves, or `~i` for a node in `neighbors[i]`. Nodes are numbered in
   * order of their first appearance in this column.
   */
  arcTails: Int32Array;
  arcBearings: Uint8Array;
  edgeTypes: Int32Array;
  edgeLabels: Int32Array;
  edgeLengths: Int32Array;
  edgeLevels: Record<TravelMode, Uint8Array>;
  edgeShapes: BlobColumn;
  turnRules: TurnRule[];
}

function writeTileId(writer: PbfWriter, { zoom, x, y }: TileId): void {
  for (const value of [zoom, x, y]) writer.writeVarint(value);
}

function readTileId(reader: PbfReader): TileId {
  return { zoom: reader.readVarint(), x: reader.readVarint(), y: reader.readVarint() };
}

function writeTurnRule(writer: PbfWriter, { entryArc, exitArc, flags }: TurnRule): void {
  for (const value of [entryArc, exitArc, flags]) writer.writeVarint(value);
}

function readTurnRule(reader: PbfReader, arcCount: number): TurnRule {
  const [entryArc, exitArc] = [reader.readVarint(), reader.readVarint()];
  assertValid(Math.max(entryArc, exitArc) < arcCount, "a turn rule has no arc");
  return { entryArc, exitArc, flags: reader.readVarint() };
}

/** Writes a node as its distance back from the next unseen node, which is mostly 0 or 1. */
function writeArcTails(writer: PbfWriter, arcTails: Int32Array): void {
  let seenNodeCount = 0;
  for (const tail of arcTails) {
    writer.writeSVarint(tail < 0 ? tail : seenNodeCount - tail);
    if (tail === seenNodeCount) seenNodeCount++;
  }
}

async function readArcTails(
  { reader, runCheckpoint }: ColumnSource,
  counts: { arcCount: number; nodeCount: number; neighborCount: number },
): Promise<Int32Array> {
  const { arcCount, nodeCount, neighborCount } = counts;
  const arcTails = new Int32Array(arcCount);
  let seenNodeCount = 0;
  await forEachChunk(arcCount, runCheckpoint, (start, end) => {
    for (let arc = start; arc < end; arc++) {
      const value = reader.readSVarint();
      if (value > seenNodeCount || value < -neighborCount)
        throw new Error(`arc ${arc} has no node`);
      arcTails[arc] = value < 0 ? value : seenNodeCount - value;
      if (value === 0) seenNodeCount++;
    }
  });
  assertValid(seenNodeCount === nodeCount, `arcs use ${seenNodeCount} of ${nodeCount} nodes`);
  return arcTails;
}

export function encodeRoutingTile(tile: RoutingTile): Uint8Array {
  const writer = new PbfWriter();
  writer.writeFixed32(MAGIC_NUMBER);
  writer.writeVarint(FORMAT_VERSION);
  writeTileId(writer, tile.id);
  writer.writeVarint(tile.nodeFlags.length);
  writer.writeVarint(tile.edgeTypes.length);
  writer.writeVarint(tile.labels.offsets.length - 1);

  writeList(writer, tile.neighbors, writeTileId);
  writeList(writer, tile.roadTypes, writeRoadType);
  writeBlobColumn(writer, tile.labels);
  writeDeltaColumn(writer, tile.nodeLons);
  writeDeltaColumn(writer, tile.nodeLats);
  writer.writeBytes(tile.nodeFlags);
  writeArcTails(writer, tile.arcTails);
  writer.writeBytes(tile.arcBearings);
  writeUnsignedColumn(writer, tile.edgeTypes);
  writeUnsignedColumn(writer, tile.edgeLabels);
  writeUnsignedColumn(writer, tile.edgeLengths);
  mapTravelModes((mode) => writer.writeBytes(tile.edgeLevels[mode]));
  writeBlobColumn(writer, tile.edgeShapes);
  writeList(writer, tile.turnRules, writeTurnRule);
  return writer.finish();
}

/**
 * Decodes all but the shapes and labels, which stay encoded until a route needs them.
 * Rejects when `bytes` is malformed.
 */
export async function decodeRoutingTile(
  bytes: Uint8Array,
  runCheckpoint: Checkpoint,
): Promise<RoutingTile> {
  const reader = new PbfReader(bytes);
  assertValid(
    bytes.length > HEADER_SIZE && reader.readFixed32() === MAGIC_NUMBER,
    "the file is not a routing tile",
  );
  const version = reader.readVarint();
  assertValid(
    version === FORMAT_VERSION,
    `format version ${version} is not supported, expected ${FORMAT_VERSION}`,
  );
  const id = readTileId(reader);
  const nodeCount = readCount(reader);
  const edgeCount = readCount(reader);
  const labelCount = readCount(reader);
  const arcCount = 2 * edgeCount;
  const source = { reader, runCheckpoint };

  const neighbors = readList(reader, readTileId);
  const roadTypes = readList(reader, readRoadType);
  const labels = await readBlobColumn(source, labelCount);
  const nodeLons = await readDeltaColumn(source, nodeCount);
  const nodeLats = await readDeltaColumn(source, nodeCount);
  const nodeFlags = readByteColumn(reader, nodeCount);
  const arcTails = await readArcTails(source, {
    arcCount,
    nodeCount,
    neighborCount: neighbors.length,
  });
  const arcBearings = readByteColumn(reader, arcCount);
  const edgeTypes = await readUnsignedColumn(source, edgeCount, roadTypes.length);
  const edgeLabels = await readUnsignedColumn(source, edgeCount, labelCount);
  const edgeLengths = await readUnsignedColumn(source, edgeCount, EDGE_LENGTH_LIMIT);
  const edgeLevels = mapTravelModes(() => readByteColumn(reader, edgeCount));
  const edgeShapes = await readBlobColumn(source, edgeCount);
  const turnRules = readList(reader, () => readTurnRule(reader, arcCount));
  assertValid(reader.pos === bytes.length, `content ends at byte ${reader.pos} of ${bytes.length}`);

  return {
    id,
    neighbors,
    roadTypes,
    labels,
    nodeLons,
    nodeLats,
    nodeFlags,
    arcTails,
    arcBearings,
    edgeTypes,
    edgeLabels,
    edgeLengths,
    edgeLevels,
    edgeShapes,
    turnRules,
  };
}
