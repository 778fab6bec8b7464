import type { MapView, Renderer, SkinLook } from "./withRenderer";

const SHEET_GAP = 8;

/** Returns the HTML of one map with its look's overlay image and a caption. */
export async function drawFigure(
  renderer: Renderer,
  skinLook: SkinLook,
  view: MapView,
  caption: string,
): Promise<string> {
  const { overlaySvg } = skinLook.look;
  const sources = [await renderer.drawMap(skinLook, view)];
  if (overlaySvg) {
    const stretchedSvg = overlaySvg.replace("<svg ", '<svg preserveAspectRatio="none" ');
    sources.push(`data:image/svg+xml;base64,${Buffer.from(stretchedSvg).toString("base64")}`);
  }
  const size = `width:${view.width}px;height:${view.height}px`;
  const images = sources.map((source) => `<img src="${source}" style="position:absolute;${size}">`);
  return `<div><div style="${size};text-align:left">${images.join("")}</div><div style="padding:5px">${caption}</div></div>`;
}

export function arrangeFigures(figures: string[], columnCount: number): string {
  const grid = `display:inline-grid;grid-template-columns:repeat(${columnCount},auto)`;
  const spacing = `gap:${SHEET_GAP}px;padding:${SHEET_GAP}px`;
  const text = "color:#fff;font:600 18px sans-serif;text-align:center";
  return `<div style="${grid};${spacing};${text};background:#16161a">${figures.join("")}</div>`;
}
