/**
 * A details tile holds the knowledge base entries of the places in its area: after the header, the
 * entry count, then each entry as its id and a length-prefixed Protocol Buffers message.
 */
import type { PbfReader, PbfWriter } from "pbf";

import { createTileReader, createTileWriter, type TileFormat } from "./tileHeader";

const FORMAT: TileFormat = { name: "details tile", magic: 0x54444757, version: 1 };
const FIELD = { description: 1, mimeType: 2, author: 3, license: 4, imageBytes: 5 };

/** Details tiles do not overlap: a position lies in at most one, at one of these zooms. */
export const DETAILS_TILE_ZOOMS = [8, 10, 12, 13, 14, 15, 16, 17, 18];

export interface Thumbnail {
  bytes: Uint8Array;
  mimeType: string;
  author: string;
  license: string;
}

export interface KnowledgeBaseEntry {
  kbId: string;
  description?: string;
  thumbnail?: Thumbnail;
}

function writeEntry({ description, thumbnail }: KnowledgeBaseEntry, writer: PbfWriter): void {
  if (description) writer.writeStringField(FIELD.description, description);
  if (!thumbnail) return;
  writer.writeStringField(FIELD.mimeType, thumbnail.mimeType);
  writer.writeStringField(FIELD.author, thumbnail.author);
  writer.writeStringField(FIELD.license, thumbnail.license);
  writer.writeBytesField(FIELD.imageBytes, thumbnail.bytes);
}

function readEntryField(field: number, entry: KnowledgeBaseEntry, reader: PbfReader): void {
  if (field === FIELD.description) {
    entry.description = reader.readString();
    return;
  }
  entry.thumbnail ??= { bytes: new Uint8Array(), mimeType: "", author: "", license: "" };
  if (field === FIELD.mimeType) entry.thumbnail.mimeType = reader.readString();
  if (field === FIELD.author) entry.thumbnail.author = reader.readString();
  if (field === FIELD.license) entry.thumbnail.license = reader.readString();
  if (field === FIELD.imageBytes) entry.thumbnail.bytes = reader.readBytes();
}

export function encodeDetailsTile(entries: readonly KnowledgeBaseEntry[]): Uint8Array {
  const writer = createTileWriter(FORMAT);
  writer.writeVarint(entries.length);
  for (const entry of entries) {
    writer.writeString(entry.kbId);
    writer.writeRawMessage(writeEntry, entry);
  }
  return writer.finish();
}

/** Decodes only the entry with `kbId`. Returns null when the tile has none. */
export function findDetailsEntry(bytes: Uint8Array, kbId: string): KnowledgeBaseEntry | null {
  const reader = createTileReader(FORMAT, bytes);
  const entryCount = reader.readVarint();
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    if (reader.readString() === kbId) return reader.readMessage(readEntryField, { kbId });
    reader.readBytes();
  }
  return null;
}
