/**
 * A place tile holds places and their inverted index, ready to search: decoding only creates views
 * of its bytes. After the header come the child tile ids, then the sections of `PlaceTileSections`,
 * each as its byte length and its little-endian values, aligned to 4 bytes.
 */
import { PbfReader, PbfWriter } from "pbf";

import { MapDataError } from "@/src/api/mapDataError";
import type { LatLon, TileId } from "@/src/types/geo.types";

import type { IndexedPlace } from "./indexedPlace.types";
import { createIndexEntries, type TermRole } from "./indexTerms";
import { readPlaceRecord, writePlaceRecord, type PlaceRecord } from "./placeRecord";
import { TermDictionary } from "./TermDictionary";
import { createTileReader, createTileWriter, type TileFormat } from "./tileHeader";

const FORMAT: TileFormat = { name: "place tile", magic: 0x4c504757, version: 1 };

export const ROOT_PLACE_TILE: TileId = { zoom: 0, x: 0, y: 0 };

const UNITS_PER_DEGREE = 1e7;
const MAX_BYTE = 255;
const ROLE_BIT_COUNT = 3;
const ROLE_MASK = (1 << ROLE_BIT_COUNT) - 1;
const SECTION_ALIGNMENT = 4;

type PlaceTileSections = [
  // One value per entry. The entries of one place share its record.
  lats: Int32Array,
  lons: Int32Array,
  recordOffsets: Uint32Array,
  importances: Uint8Array,
  nameLengths: Uint8Array,
  // One value per term, and one for the end.
  termOffsets: Uint32Array,
  postingOffsets: Uint32Array,
  termChars: Uint16Array,
  // Varints: the difference to the term's previous entry index, then the role in the low bits.
  postings: Uint8Array,
  records: Uint8Array,
];

interface SectionType<Section> {
  new (buffer: ArrayBufferLike, byteOffset: number, length: number): Section;
  BYTES_PER_ELEMENT: number;
}

function alignOffset(offset: number): number {
  return Math.ceil(offset / SECTION_ALIGNMENT) * SECTION_ALIGNMENT;
}

function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

/** Returns `position` as a tile stores it. */
export function roundPosition({ lat, lon }: LatLon): LatLon {
  return { lat: toUnits(lat) / UNITS_PER_DEGREE, lon: toUnits(lon) / UNITS_PER_DEGREE };
}

function createSections(indexedPlaces: readonly IndexedPlace[]): PlaceTileSections {
  const records = new PbfWriter();
  const entries = indexedPlaces.flatMap((indexedPlace) => {
    const { place, importance, shape = [] } = indexedPlace;
    const [lat, lon] = [toUnits(place.lat), toUnits(place.lon)];
    const recordOffset = records.pos;
    writePlaceRecord(records, { place: { ...place, ...roundPosition(place) }, shape });
    return createIndexEntries(indexedPlace).map(({ nameLength, rolesByTerm }) => {
      return { nameLength, rolesByTerm, lat, lon, recordOffset, importance };
    });
  });

  const postingsByTerm = new Map<string, { lastEntryIndex: number; values: number[] }>();
  entries.forEach(({ rolesByTerm }, entryIndex) => {
    rolesByTerm.forEach((role, term) => {
      const termPostings = postingsByTerm.get(term) ?? { lastEntryIndex: 0, values: [] };
      termPostings.values.push(
        ((entryIndex - termPostings.lastEntryIndex) << ROLE_BIT_COUNT) | role,
      );
      termPostings.lastEntryIndex = entryIndex;
      postingsByTerm.set(term, termPostings);
    });
  });

  const terms = [...postingsByTerm.keys()].sort();
  const dictionary = TermDictionary.fromSortedTerms(terms);
  const postings = new PbfWriter();
  const postingOffsets = new Uint32Array(terms.length + 1);
  terms.forEach((term, termIndex) => {
    postingsByTerm.get(term)?.values.forEach((value) => postings.writeVarint(value));
    postingOffsets[termIndex + 1] = postings.pos;
  });

  return [
    Int32Array.from(entries, (entry) => entry.lat),
    Int32Array.from(entries, (entry) => entry.lon),
    Uint32Array.from(entries, (entry) => entry.recordOffset),
    Uint8Array.from(entries, (entry) => Math.round(entry.importance * MAX_BYTE)),
    Uint8Array.from(entries, (entry) => Math.min(MAX_BYTE, entry.nameLength)),
    dictionary.offsets,
    postingOffsets,
    dictionary.chars,
    postings.finish(),
    records.finish(),
  ];
}

/** `children` are the tiles that hold the less important places of this tile's area. */
export function encodePlaceTile(
  indexedPlaces: readonly IndexedPlace[],
  children: readonly TileId[] = [],
): Uint8Array {
  const writer = createTileWriter(FORMAT);
  writer.writeVarint(children.length);
  for (const { zoom, x, y } of children) [zoom, x, y].forEach((value) => writer.writeVarint(value));

  for (const { buffer, byteOffset, byteLength } of createSections(indexedPlaces)) {
    writer.writeVarint(byteLength);
    writer.realloc(SECTION_ALIGNMENT + byteLength);
    writer.buf.set(new Uint8Array(buffer, byteOffset, byteLength), alignOffset(writer.pos));
    writer.pos = alignOffset(writer.pos) + byteLength;
  }
  return writer.finish();
}

function createTruncationError(bytes: Uint8Array): MapDataError {
  return new MapDataError("corrupt", `place tile is truncated at ${bytes.length} bytes`);
}

/** A decoded place tile. An entry is one name of one place. */
export class PlaceTile {
  readonly byteLength: number;
  readonly children: TileId[];
  readonly dictionary: TermDictionary;
  /** The number of characters in the words of each entry's name. */
  readonly nameLengths: Uint8Array;

  private readonly lats: Int32Array;
  private readonly lons: Int32Array;
  private readonly recordOffsets: Uint32Array;
  private readonly importances: Uint8Array;
  private readonly postingOffsets: Uint32Array;
  private readonly postings: PbfReader;
  private readonly records: PbfReader;

  /** Throws `MapDataError` when `tileBytes` is not a complete place tile of this version. */
  constructor(tileBytes: Uint8Array) {
    const isAligned = tileBytes.byteOffset % SECTION_ALIGNMENT === 0;
    const bytes = isAligned ? tileBytes : new Uint8Array(tileBytes);
    const reader = createTileReader(FORMAT, bytes);

    const readNumber = () => {
      if (reader.pos >= bytes.length) throw createTruncationError(bytes);
      return reader.readVarint();
    };
    const readSection = <Section>(Type: SectionType<Section>): Section => {
      const byteLength = readNumber();
      const start = alignOffset(reader.pos);
      reader.pos = start + byteLength;
      if (reader.pos > bytes.length) throw createTruncationError(bytes);
      return new Type(bytes.buffer, bytes.byteOffset + start, byteLength / Type.BYTES_PER_ELEMENT);
    };

    this.byteLength = bytes.length;
    this.children = Array.from({ length: readNumber() }, () => ({
      zoom: readNumber(),
      x: readNumber(),
      y: readNumber(),
    }));
    this.lats = readSection<Int32Array>(Int32Array);
    this.lons = readSection<Int32Array>(Int32Array);
    this.recordOffsets = readSection<Uint32Array>(Uint32Array);
    this.importances = readSection<Uint8Array>(Uint8Array);
    this.nameLengths = readSection<Uint8Array>(Uint8Array);
    const termOffsets = readSection<Uint32Array>(Uint32Array);
    this.postingOffsets = readSection<Uint32Array>(Uint32Array);
    this.dictionary = new TermDictionary(readSection<Uint16Array>(Uint16Array), termOffsets);
    this.postings = new PbfReader(readSection<Uint8Array>(Uint8Array));
    this.records = new PbfReader(readSection<Uint8Array>(Uint8Array));
  }

  get entryCount(): number {
    return this.lats.length;
  }

  /** The entries of one place are consecutive. True for the first of them. */
  isFirstEntry(entryIndex: number): boolean {
    return this.recordOffsets[entryIndex] !== this.recordOffsets[entryIndex - 1];
  }

  getPosition(entryIndex: number): LatLon {
    return {
      lat: this.lats[entryIndex] / UNITS_PER_DEGREE,
      lon: this.lons[entryIndex] / UNITS_PER_DEGREE,
    };
  }

  getImportance(entryIndex: number): number {
    return this.importances[entryIndex] / MAX_BYTE;
  }

  readRecord(entryIndex: number): PlaceRecord {
    this.records.pos = this.recordOffsets[entryIndex];
    return readPlaceRecord(this.records, this.getPosition(entryIndex));
  }

  /** Calls `onEntry` for each entry that has the term. `onEntry` must not call this method. */
  visitPostings(termIndex: number, onEntry: (entryIndex: number, role: TermRole) => void): void {
    const { postings } = this;
    const end = this.postingOffsets[termIndex + 1];
    postings.pos = this.postingOffsets[termIndex];
    let entryIndex = 0;
    while (postings.pos < end) {
      const value = postings.readVarint();
      entryIndex += value >> ROLE_BIT_COUNT;
      onEntry(entryIndex, (value & ROLE_MASK) as TermRole);
    }
  }
}
