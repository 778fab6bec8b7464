/** Flat drawings on a canvas of 740 by 320, the shape of the Place Sheet's picture. */

const COLORS = {
  sea: "#2F8FC4",
  hill: "#8FB7A6",
  rock: "#B99E7C",
  ground: "#E9DDC5",
  cream: "#F6E4BF",
  white: "#FBF8F1",
  trim: "#D9BE8C",
  copper: "#58A593",
  window: "#35507A",
  leaf: "#2F7D55",
  trunk: "#8A6642",
  red: "#CE1126",
};

function drawRect(x: number, y: number, width: number, height: number, fill: string, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function drawArch(x: number, y: number, width: number, height: number, fill = COLORS.window) {
  const radius = width / 2;
  const path = `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}z`;
  return drawPath(path, fill);
}

function drawRow(count: number, firstX: number, step: number, drawAt: (x: number) => string) {
  return Array.from({ length: count }, (_, index) => drawAt(firstX + index * step)).join("");
}

function drawPalm(x: number): string {
  const fronds = [-100, -55, 0, 55, 100].map(
    (angle) =>
      `<path transform="translate(${x} 190) rotate(${angle})" d="M0 0Q-16-28 0-52Q14-28 0 0" fill="${COLORS.leaf}"/>`,
  );
  return drawRect(x - 4, 188, 8, 96, COLORS.trunk, 4) + fronds.join("");
}

function drawCactus(x: number, top: number): string {
  const arms = `M${x - 26} ${top + 34}v26q0 14 26 14M${x + 26} ${top + 20}v22q0 14-26 14`;
  return `<path d="M${x} ${top}V310${arms}" fill="none" stroke="${COLORS.leaf}" stroke-width="18" stroke-linecap="round"/>`;
}

function drawYacht(x: number, y: number): string {
  return [
    drawPath(`M${x} ${y}h150l-26 26H${x + 8}z`, COLORS.white),
    drawPath(`M${x + 18} ${y}v-20h16v-16h42l34 36z`, COLORS.white),
    drawRect(x + 28, y - 13, 58, 7, COLORS.window, 3),
  ].join("");
}

function drawScene(...shapes: string[]): string {
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" width="740" height="320" viewBox="0 0 740 320">',
    '<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8CC8F0"/><stop offset="1" stop-color="#FDEFD5"/></linearGradient>',
    drawRect(0, 0, 740, 320, "url(#sky)"),
    drawCircle(640, 64, 30, "#FFE06E"),
    drawPath("M0 150Q90 70 200 130T430 140T740 180V320H0z", COLORS.hill),
    ...shapes,
    "</svg>",
  ].join("");
}

const GROUND = drawRect(0, 276, 740, 44, COLORS.ground);
const PALMS = drawPalm(80) + drawPalm(660);

export const LANDMARK_PICTURES = {
  casino: drawScene(
    GROUND,
    drawRect(150, 170, 440, 110, COLORS.cream),
    drawPath("M290 172l18-42h124l18 42z", COLORS.copper),
    drawRow(2, 240, 204, (x) => drawArch(x + 4, 62, 48, 50, COLORS.copper)),
    drawRow(2, 240, 204, (x) => drawRect(x + 26, 44, 4, 22, COLORS.copper)),
    drawRow(2, 240, 204, (x) => drawRect(x, 106, 56, 174, COLORS.white)),
    drawRow(2, 258, 204, (x) => drawArch(x, 122, 20, 36) + drawArch(x, 206, 20, 50)),
    drawRect(144, 168, 452, 8, COLORS.trim),
    drawCircle(370, 160, 17, COLORS.white),
    drawRow(3, 310, 44, (x) => drawArch(x, 204, 32, 76)),
    drawRow(2, 168, 350, (x) => drawArch(x, 206, 20, 50) + drawArch(x + 34, 206, 20, 50)),
    PALMS,
  ),
  museum: drawScene(
    drawRect(0, 220, 740, 100, COLORS.sea),
    drawPath("M0 150h150l420 24 50 70 24 76H0z", COLORS.rock),
    drawRect(190, 96, 360, 170, COLORS.white),
    drawPath("M306 98V74l64-28 64 28v24z", COLORS.white),
    drawRect(184, 94, 372, 8, COLORS.trim),
    drawRect(184, 186, 372, 8, COLORS.trim),
    drawRow(7, 212, 48, (x) => drawArch(x, 118, 28, 54) + drawArch(x + 5, 210, 18, 32)),
    drawPath("M130 320l60-62 110 14 90-12 160 4 50 56z", COLORS.rock),
  ),
  palace: drawScene(
    GROUND,
    drawRect(130, 150, 330, 130, "#F3D3A8"),
    drawRect(124, 144, 342, 10, COLORS.white),
    drawRect(460, 96, 84, 184, COLORS.white),
    drawRect(544, 150, 70, 130, COLORS.white),
    drawRow(4, 460, 23, (x) => drawRect(x, 82, 15, 16, COLORS.white)),
    drawRow(3, 552, 23, (x) => drawRect(x, 136, 15, 16, COLORS.white)),
    drawRect(500, 30, 3, 56, COLORS.window),
    drawRect(503, 30, 40, 13, COLORS.red) + drawRect(503, 43, 40, 13, COLORS.white),
    drawRow(7, 148, 45, (x) => drawArch(x, 168, 24, 36)),
    drawRow(2, 148, 225, (x) => drawRect(x, 226, 24, 32, COLORS.window)),
    drawRow(2, 193, 225, (x) => drawRect(x, 226, 24, 32, COLORS.window)),
    drawArch(270, 218, 50, 62) + drawArch(491, 122, 22, 44),
    PALMS,
  ),
  cathedral: drawScene(
    GROUND,
    drawPath("M210 280V186l90-36h140l90 36v94z", COLORS.cream),
    drawPath("M296 280V104l74-46 74 46v176z", COLORS.white),
    drawRect(368, 26, 5, 36, COLORS.white) + drawRect(359, 35, 23, 5, COLORS.white),
    drawCircle(370, 136, 29, COLORS.trim) + drawCircle(370, 136, 21, COLORS.window),
    drawRect(296, 180, 148, 7, COLORS.trim),
    drawArch(336, 198, 68, 82, COLORS.trim) + drawArch(347, 209, 46, 71),
    drawRow(2, 240, 232, (x) => drawArch(x, 216, 28, 64)),
    drawRect(196, 278, 348, 10, COLORS.white) + drawRect(180, 290, 380, 10, COLORS.white),
    PALMS,
  ),
  garden: drawScene(
    drawRect(0, 200, 740, 120, COLORS.sea),
    drawPath("M0 170q160-10 280 60t460 60v30H0z", COLORS.rock),
    drawCactus(110, 90) + drawCactus(260, 140) + drawCactus(480, 176),
    drawRow(4, 180, 160, (x) => drawCircle(x, 304, 32, COLORS.copper)),
    drawRow(4, 180, 160, (x) => drawCircle(x, 272, 8, "#F2789F")),
  ),
  harbor: drawScene(
    drawRow(8, 14, 92, (x) => drawRect(x, 132, 44, 80, COLORS.cream)),
    drawRow(8, 54, 92, (x) => drawRect(x, 156, 46, 56, "#F3C3A0")),
    drawRow(8, 22, 92, (x) => drawRect(x, 144, 28, 6, COLORS.window)),
    drawRow(8, 62, 92, (x) => drawRect(x, 170, 30, 6, COLORS.window)),
    drawRect(0, 200, 740, 120, COLORS.sea) + drawRect(0, 196, 740, 8, COLORS.ground),
    drawYacht(70, 250) + drawYacht(290, 276) + drawYacht(520, 246),
  ),
};
