import { PbfReader, PbfWriter } from "pbf";

/** Lengths are in pixels at a font size of 24. */
export interface Glyph {
  codePoint: number;
  /** Absent for white space. */
  bitmap?: Uint8Array;
  width: number;
  height: number;
  left: number;
  /** The height of the glyph's top edge above the top of the line, so usually negative. */
  top: number;
  advance: number;
}

// Field numbers of MapLibre's glyphs.proto.
const STACKS_FIELD = 1;
const STACK_FIELDS = { name: 1, range: 2, glyphs: 3 };
const GLYPH_FIELDS = { codePoint: 1, bitmap: 2, width: 3, height: 4, left: 5, top: 6, advance: 7 };

function readGlyphField(field: number, glyph: Glyph, reader: PbfReader): void {
  if (field === GLYPH_FIELDS.codePoint) glyph.codePoint = reader.readVarint();
  if (field === GLYPH_FIELDS.bitmap) glyph.bitmap = reader.readBytes();
  if (field === GLYPH_FIELDS.width) glyph.width = reader.readVarint();
  if (field === GLYPH_FIELDS.height) glyph.height = reader.readVarint();
  if (field === GLYPH_FIELDS.left) glyph.left = reader.readSVarint();
  if (field === GLYPH_FIELDS.top) glyph.top = reader.readSVarint();
  if (field === GLYPH_FIELDS.advance) glyph.advance = reader.readVarint();
}

function writeGlyph(glyph: Glyph, writer: PbfWriter): void {
  writer.writeVarintField(GLYPH_FIELDS.codePoint, glyph.codePoint);
  if (glyph.bitmap) writer.writeBytesField(GLYPH_FIELDS.bitmap, glyph.bitmap);
  writer.writeVarintField(GLYPH_FIELDS.width, glyph.width);
  writer.writeVarintField(GLYPH_FIELDS.height, glyph.height);
  writer.writeSVarintField(GLYPH_FIELDS.left, glyph.left);
  writer.writeSVarintField(GLYPH_FIELDS.top, glyph.top);
  writer.writeVarintField(GLYPH_FIELDS.advance, glyph.advance);
}

/** Glyphs by code point. */
export type GlyphMap = Map<number, Glyph>;

function readStackField(field: number, glyphs: GlyphMap, reader: PbfReader): void {
  if (field !== STACK_FIELDS.glyphs) return;
  const emptyGlyph = { codePoint: 0, width: 0, height: 0, left: 0, top: 0, advance: 0 };
  const glyph = reader.readMessage<Glyph>(readGlyphField, emptyGlyph);
  glyphs.set(glyph.codePoint, glyph);
}

export function decodeGlyphRange(bytes: Uint8Array): GlyphMap {
  return new PbfReader(bytes).readFields<GlyphMap>((field, glyphs, reader) => {
    if (field === STACKS_FIELD) reader.readMessage(readStackField, glyphs);
  }, new Map());
}

export function encodeGlyphRange(stackName: string, range: string, glyphs: Glyph[]): Uint8Array {
  const writer = new PbfWriter();
  writer.writeMessage(
    STACKS_FIELD,
    () => {
      writer.writeStringField(STACK_FIELDS.name, stackName);
      writer.writeStringField(STACK_FIELDS.range, range);
      for (const glyph of glyphs) writer.writeMessage(STACK_FIELDS.glyphs, writeGlyph, glyph);
    },
    undefined,
  );
  return writer.finish();
}
