import { createFontFace } from "../fonts";

type CodePointRange = [first: number, last: number];

/**
 * The characters that every glyph stack holds. Each stack repeats the fallback faces, so the list
 * is limited to what place names use. The renderers draw Han, kana and Hangul with system fonts.
 */
const CODE_POINT_RANGES: CodePointRange[] = [
  [0x0020, 0x017f], // Basic Latin to Latin Extended-A
  [0x018f, 0x018f], // Azerbaijani capital schwa
  [0x01a0, 0x01b0], // Vietnamese horned vowels
  [0x01cd, 0x01d4], // Pinyin carons
  [0x0218, 0x021b], // Romanian commas below
  [0x0259, 0x0259], // Azerbaijani small schwa
  [0x02bb, 0x02bc], // Okina and modifier apostrophe
  [0x0384, 0x03ce], // Greek
  [0x0400, 0x045f], // Cyrillic
  [0x0490, 0x049b], // Ukrainian and Central Asian letters
  [0x04a2, 0x04a3],
  [0x04ae, 0x04bb],
  [0x04d8, 0x04d9],
  [0x04e2, 0x04ef],
  [0x05be, 0x05f4], // Hebrew
  [0x060c, 0x066d], // Arabic
  [0x067e, 0x067e], // Persian letters and digits
  [0x0686, 0x0686],
  [0x0698, 0x0698],
  [0x06a9, 0x06af],
  [0x06be, 0x06d5],
  [0x06f0, 0x06f9],
  [0x0e01, 0x0e59], // Thai
  [0x1e0c, 0x1e0d], // Dots below, in romanized Arabic
  [0x1e24, 0x1e25],
  [0x1e62, 0x1e63],
  [0x1e6c, 0x1e6d],
  [0x1e9e, 0x1ef9], // Capital sharp s and Vietnamese
  [0x2010, 0x2026], // Dashes and quotation marks
  [0x20ac, 0x20ac], // Euro sign
  [0x2116, 0x2116], // Numero sign
  [0xfb56, 0xfb95], // Arabic presentation forms, which text shaping produces
  [0xfba4, 0xfbb1],
  [0xfbfc, 0xfbff],
  [0xfe70, 0xfefc],
];

/** Each supplies the covered characters that the skin's face and the faces before it lack. */
export const FALLBACK_FACES = [
  createFontFace("noto-sans", "NotoSans_600SemiBold"),
  createFontFace("noto-sans-arabic", "NotoSansArabic_600SemiBold"),
  createFontFace("noto-sans-hebrew", "NotoSansHebrew_600SemiBold"),
  createFontFace("noto-sans-thai", "NotoSansThai_600SemiBold"),
];

export const COVERED_CODE_POINTS = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
);
