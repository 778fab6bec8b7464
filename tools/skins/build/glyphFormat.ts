import { PbfReader, PbfWriter } from "pbf";

/** Encoded `glyph` messages by code point. */
export type GlyphMap = Map<number, Uint8Array>;

// Field numbers of MapLibre's glyphs.proto.
const STACKS_FIELD = 1;
const STACK_FIELDS = { name: 1, range: 2, glyphs: 3 };
const GLYPH_ID_FIELD = 1;

function readCodePoint(glyph: Uint8Array): number {
  let codePoint = 0;
  new PbfReader(glyph).readFields((field, _, reader) => {
    if (field === GLYPH_ID_FIELD) codePoint = reader.readVarint();
  }, undefined);
  return codePoint;
}

function readStackField(field: number, glyphs: GlyphMap, reader: PbfReader): void {
  if (field !== STACK_FIELDS.glyphs) return;
  const glyph = reader.readBytes();
  glyphs.set(readCodePoint(glyph), glyph);
}

export function decodeGlyphRange(bytes: Uint8Array): GlyphMap {
  return new PbfReader(bytes).readFields<GlyphMap>((field, glyphs, reader) => {
    if (field === STACKS_FIELD) reader.readMessage(readStackField, glyphs);
  }, new Map());
}

export function encodeGlyphRange(
  stackName: string,
  range: string,
  glyphs: Uint8Array[],
): Uint8Array {
  const writer = new PbfWriter();
  writer.writeMessage(
    STACKS_FIELD,
    () => {
      writer.writeStringField(STACK_FIELDS.name, stackName);
      writer.writeStringField(STACK_FIELDS.range, range);
      for (const glyph of glyphs) writer.writeBytesField(STACK_FIELDS.glyphs, glyph);
    },
    undefined,
  );
  return writer.finish();
}
