import type { Page } from "@playwright/test";

import { pressButton } from "./pressButton";

/** A walk of 13 minutes and 0.8 km in Valletta. */
export const VALLETTA_GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>
${Array.from({ length: 27 }, (_, index) => {
  const time = new Date(Date.UTC(2024, 4, 18, 12) + index * 30_000).toISOString();
  return `<trkpt lat="${35.896 + index * 0.0002}" lon="${14.509 + index * 0.00024}"><time>${time}</time></trkpt>`;
}).join("\n")}
</trkseg></trk></gpx>`;

/** Presses the button `name`, and answers the file picker that it opens with `content`. */
export async function pickFile(page: Page, name: RegExp, content: string | Buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, name);
  await (
    await fileChooser
  ).setFiles({ name: "file", mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}

/** Moves the clock to noon tomorrow, and walks 600 m north through the location pipeline. */
export function walkOnNextDay(page: Page) {
  return page.evaluate(async () => {
    const { clock, location, createFixesAlong } = wanderglyph;
    const startTs = new Date(clock.getTime()).setHours(24 + 12, 0, 0, 0);
    const fixes = createFixesAlong(
      [
        [7.4196, 43.731],
        [7.4196, 43.7364],
      ],
      { startTs },
    );
    clock.advanceTime(fixes.at(-1).ts - clock.getTime());
    await location.emitFixes(fixes);
  });
}
