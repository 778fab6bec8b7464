import type { DayKey, TrackPoint } from "../types/journey.types";

function formatPoint({ lat, lon, ts }: TrackPoint): string {
  // The schema's longitude range excludes 180.
  const position = `lat="${lat.toFixed(6)}" lon="${(lon === 180 ? -180 : lon).toFixed(6)}"`;
  return `      <trkpt ${position}><time>${new Date(ts).toISOString()}</time></trkpt>`;
}

/** Returns GPX 1.1. Its only values are numbers and dates, so nothing needs escaping. */
export function formatGpx(dayKey: DayKey, segments: readonly TrackPoint[][]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Wanderglyph" xmlns="http://www.topografix.com/GPX/1/1">',
    "  <trk>",
    `    <name>${dayKey}</name>`,
    ...segments.flatMap((points) => ["    <trkseg>", ...points.map(formatPoint), "    </trkseg>"]),
    "  </trk>",
    "</gpx>",
    "",
  ].join("\n");
}
