/** The size of the transparent `blank` sprite. */
export const BLANK_SPRITE_SIZE = 12;

export function createSvg(width: number, height: number, body: string, attributes = ""): string {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} ${attributes}>${body}</svg>`;
}

/** Returns a square document whose `body` has its origin at the center. */
export function createCenteredSvg(size: number, body: string): string {
  return createSvg(size, size, `<g transform="translate(${size / 2} ${size / 2})">${body}</g>`);
}

/** Returns an unfilled path element with round caps and joins. */
export function drawStroke(path: string, color: string, width: number, attributes = ""): string {
  const style = `fill="none" stroke-linecap="round" stroke-linejoin="round"`;
  return `<path d="${path}" ${style} stroke="${color}" stroke-width="${width}" ${attributes}/>`;
}

/** Returns elements that draw `rows` from the origin. A character without a color is clear. */
export function drawBitmap(
  rows: string[],
  colors: Record<string, string>,
  pixelSize: number,
): string {
  return Object.entries(colors)
    .map(([character, color]) => {
      const pixels = rows.flatMap((row, y) =>
        [...row].flatMap((pixel, x) => (pixel === character ? [`M${x} ${y}h1v1h-1z`] : [])),
      );
      const style = `fill="${color}" shape-rendering="crispEdges"`;
      return `<path d="${pixels.join("")}" ${style} transform="scale(${pixelSize})"/>`;
    })
    .join("");
}
