import { SaxesParser, type SaxesTagPlain } from "saxes";

import type { PickedFile } from "@/src/services/types/fileExchange.types";
import type { LatLon } from "@/src/types/geo.types";

import { TransferError } from "./transferError";

const READ_BYTE_COUNT = 64 * 1024;
/** A longer segment is returned in parts, which bounds the memory that a file needs. */
const MAX_PART_POINT_COUNT = 50_000;
/** The usual range error of a consumer receiver; times HDOP it estimates the accuracy. */
const METERS_PER_HDOP = 5;
const DATE_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:Z|([+-]\d\d):?(\d\d)?)?$/i;

export interface GpxPoint extends LatLon {
  ts?: number;
  accuracyM?: number;
}

interface GpxSegmentPart {
  /** Non-empty, in file order. */
  points: GpxPoint[];
  isSegmentStart: boolean;
}

function getLocalName({ name }: SaxesTagPlain): string {
  return name.slice(name.indexOf(":") + 1);
}

/** GPX times are UTC unless they state an offset. Returns NaN for an invalid `text`. */
function parseDateTime(text: string): number {
  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) return NaN;
  const [, date, time, offsetHours = "+00", offsetMinutes = "00"] = match;
  return Date.parse(`${date}T${time}${offsetHours}:${offsetMinutes}`);
}

/** Returns a parser that appends the points of tracks and routes to `parts`. */
function createGpxParser(parts: GpxSegmentPart[]): SaxesParser {
  const parser = new SaxesParser();
  let part: GpxSegmentPart = { points: [], isSegmentStart: true };
  let point: GpxPoint | undefined;
  let depthInPoint = 0;
  let text = "";
  let isGpx = false;
  let metersPerHdop = METERS_PER_HDOP;

  function createDamageError(cause: string, invalidValue?: string): TransferError {
    const details = { lineNumber: parser.line, invalidValue };
    return new TransferError("damaged", `Invalid GPX at line ${parser.line}: ${cause}`, details);
  }

  function parseDegrees(tag: SaxesTagPlain, attribute: "lat" | "lon", limit: number): number {
    const value = tag.attributes[attribute] ?? "";
    const degrees = value.trim() ? Number(value) : NaN;
    if (Math.abs(degrees) <= limit) return degrees;
    throw createDamageError(`${attribute} is "${value}"; expected -${limit} to ${limit}`, value);
  }

  function readRoot(tag: SaxesTagPlain): void {
    if (getLocalName(tag) !== "gpx") {
      throw new TransferError("wrongType", `Root element is <${tag.name}>; expected <gpx>`);
    }
    const { version, creator } = tag.attributes;
    if (parseFloat(version) >= 2) {
      throw new TransferError("newerVersion", `GPX version is ${version}; expected 1.0 or 1.1`);
    }
    // OsmAnd stores the accuracy in meters as <hdop>.
    if (/osmand/i.test(creator ?? "")) metersPerHdop = 1;
    isGpx = true;
  }

  function readPointField(target: GpxPoint, name: string, value: string): void {
    if (name === "time" && value !== "") {
      target.ts = parseDateTime(value);
      if (Number.isNaN(target.ts)) {
        throw createDamageError(`time is "${value}"; expected ISO 8601`, value);
      }
    } else if (name === "hdop" && Number(value) > 0) {
      target.accuracyM = Number(value) * metersPerHdop;
    }
  }

  function closePart(isSegmentEnd: boolean): void {
    if (part.points.length > 0) parts.push(part);
    part = { points: [], isSegmentStart: isSegmentEnd };
  }

  parser.on("opentag", (tag) => {
    text = "";
    if (!isGpx) return readRoot(tag);
    const name = getLocalName(tag);
    if (point) {
      depthInPoint++;
    } else if (name === "trkpt" || name === "rtept") {
      point = { lat: parseDegrees(tag, "lat", 90), lon: parseDegrees(tag, "lon", 180) };
    }
  });
  parser.on("text", (content) => (text += content));
  parser.on("cdata", (content) => (text += content));
  parser.on("closetag", (tag) => {
    const name = getLocalName(tag);
    if (point && depthInPoint === 0) {
      part.points.push(point);
      point = undefined;
      if (part.points.length === MAX_PART_POINT_COUNT) closePart(false);
    } else if (point) {
      if (depthInPoint === 1) readPointField(point, name, text.trim());
      depthInPoint--;
    } else if (name === "trkseg" || name === "trk" || name === "rte") {
      closePart(true);
    }
  });
  parser.on("error", ({ message }) => {
    if (isGpx) throw createDamageError(message.replace(/^\d+:\d+: /, ""));
    throw new TransferError("wrongType", `File is not XML in UTF-8: ${message}`);
  });
  return parser;
}

/**
 * Streams GPX 1.0 or 1.1. Calls `handleParts` after each block of the file, with the segment parts
 * that the block completed and the fraction of the file that has been read.
 */
export async function readGpx(
  file: PickedFile,
  handleParts: (parts: GpxSegmentPart[], readFraction: number) => Promise<void>,
): Promise<void> {
  const parts: GpxSegmentPart[] = [];
  const parser = createGpxParser(parts);
  const decoder = new TextDecoder();

  for (let offset = 0; offset < file.byteCount; offset += READ_BYTE_COUNT) {
    const length = Math.min(READ_BYTE_COUNT, file.byteCount - offset);
    const text = decoder.decode(await file.readBytes(offset, length), { stream: true });
    // XML forbids white space before the declaration, but exporters write it.
    parser.write(offset === 0 ? text.trimStart() : text);
    await handleParts(parts.splice(0), (offset + length) / file.byteCount);
  }
  parser.close();
}
