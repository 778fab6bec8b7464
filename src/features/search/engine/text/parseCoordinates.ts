import type { LatLon } from "@/src/types/geo.types";

const GEO_URI = /^geo:(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?)(?:[,;?].*)?$/i;
/** Android's form for a labeled point: `geo:0,0?q=LAT,LON(label)`. */
const GEO_URI_WITH_QUERY = /^geo:0,0\?q=(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?)(?:[(&].*)?$/i;

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
/** Degrees with optional minutes and seconds. Captures the three numbers. */
const ANGLE = String.raw`(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`;
const SEPARATOR = " ?[,;/ ] ?";

/** Two angles, each with a sign or a hemisphere letter. Each pattern captures ten groups. */
const SIGNED_PAIR = new RegExp(`^([+-]?)${ANGLE}()${SEPARATOR}([+-]?)${ANGLE}()$`);
const PREFIXED_PAIR = new RegExp(`^([NSEW]) ?${ANGLE}()${SEPARATOR}([NSEW]) ?${ANGLE}()$`);
const SUFFIXED_PAIR = new RegExp(`^()${ANGLE} ?([NSEW])(?:${SEPARATOR})?()${ANGLE} ?([NSEW])$`);

interface Angle {
  degrees: number;
  axis: "lat" | "lon" | null;
}

function parseAngle([prefix, degrees, minutes = "0", seconds = "0", suffix]: string[]): Angle {
  const [degreeCount, minuteCount, secondCount] = [degrees, minutes, seconds].map((number) =>
    Number(number.replace(",", ".")),
  );
  const direction = prefix || suffix;
  const magnitude =
    minuteCount < 60 && secondCount < 60
      ? degreeCount + minuteCount / 60 + secondCount / 3600
      : NaN;
  return {
    degrees: /[-SW]/.test(direction) ? -magnitude : magnitude,
    axis: /[NS]/.test(direction) ? "lat" : /[EW]/.test(direction) ? "lon" : null,
  };
}

function createPosition(lat: number, lon: number): LatLon | null {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(/^\((.*)\)$/, "$1")
    .replace(/\s+/g, " ")
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[º˚]/g, "°")
    .replace(/[−–]/g, "-");
}

/**
 * Parses decimal degrees (with decimal points or commas), degrees-minutes-seconds or a `geo:` URI.
 * Returns null for any other text and for a position out of range.
 */
export function parseCoordinates(text: string): LatLon | null {
  const trimmedText = text.trim();
  const uriMatch = (/^geo:0,0\?q=/i.test(trimmedText) ? GEO_URI_WITH_QUERY : GEO_URI).exec(
    trimmedText,
  );
  if (uriMatch) return createPosition(Number(uriMatch[1]), Number(uriMatch[2]));

  const pairText = normalizeSymbols(trimmedText);
  // Bare integers, such as "12,14" or "50 N 100 W", are more likely an address.
  if (/^\D*\d+\D+\d+\D*$/.test(pairText) && !pairText.includes("°")) return null;
  const match =
    SIGNED_PAIR.exec(pairText) ?? PREFIXED_PAIR.exec(pairText) ?? SUFFIXED_PAIR.exec(pairText);
  if (!match) return null;

  const first = parseAngle(match.slice(1, 6));
  const second = parseAngle(match.slice(6, 11));
  if (first.axis !== null && first.axis === second.axis) return null;
  return first.axis === "lon"
    ? createPosition(second.degrees, first.degrees)
    : createPosition(first.degrees, second.degrees);
}
