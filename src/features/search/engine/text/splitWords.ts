/** Accents, Hebrew and Arabic vowel marks, kana voicing marks and invisible joiners. */
const OPTIONAL_MARKS =
  /[\u00ad\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u0640\u064b-\u065f\u0670\u200c\u200d\u3099\u309a\ufe00-\ufe0f]/g;

/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ł: "l",
  ŋ: "n",
  ŧ: "t",
  ə: "e",
  ς: "σ",
  ة: "ه",
  ى: "ي",
  ی: "ي",
  ک: "ك",
  ʻ: "'",
  ʼ: "'",
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");

/** Thai, Lao, Myanmar, Khmer, kana and Han, which are written without spaces between words. */
const UNSPACED_CHARACTER = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/g;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/**
 * Returns the words of `text` in lower case and without accents. Punctuation and symbols separate
 * words, and each character of a script without spaces is a word. Tiles store these words, so a
 * change here needs a new place tile version.
 */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(OPTIONAL_MARKS, "")
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(UNSPACED_CHARACTER, " $& ");
  return foldedText.match(WORD) ?? [];
}
