import {
  createColorAdjustment,
  createColorReplacement,
  createGradientMap,
  recolorSvg,
} from "./colors";

const WHITE_TO_RED = createColorReplacement({ "#ffffff": "#ff0000" });

test("recoloring expands a short color and keeps its alpha", () => {
  expect(recolorSvg('<path fill="#FFF7"/>', WHITE_TO_RED)).toBe('<path fill="#ff000077"/>');
});

test("recoloring leaves an id that looks like a color", () => {
  const svg = '<use href="#fff" filter="url(#ffffff)"/>';

  expect(recolorSvg(svg, WHITE_TO_RED)).toBe(svg);
});

test("a gradient map sends black and white to its ends", () => {
  expect(["#000000", "#ffffff"].map(createGradientMap(["#102030", "#ffee00"]))).toEqual([
    "#102030",
    "#ffee00",
  ]);
});

test("a descending lightness range inverts", () => {
  expect(createColorAdjustment({ lightnessRange: [1, 0] })("#ffffff")).toBe("#000000");
});
