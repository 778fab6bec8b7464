import { PbfReader, PbfWriter } from "pbf";

/** What snapping and steps read about a road, and the search does not. An absent text is empty. */
export interface RoadLabel {
  name: string;
  /** The road number, such as "A 5". */
  ref: string;
  /** Signposted destinations along the edge's stored direction, then against it. */
  signposts: [forward: string, backward: string];
  /** An optional last byte, so a tile without it and a decoder that ignores it both work. */
  isTunnel: boolean;
}

export function encodeRoadLabel({ name, ref, signposts, isTunnel }: RoadLabel): Uint8Array {
  const writer = new PbfWriter();
  for (const text of [name, ref, ...signposts]) writer.writeString(text);
  if (isTunnel) writer.writeBoolean(true);
  return writer.finish();
}

export function decodeRoadLabel(bytes: Uint8Array): RoadLabel {
  const reader = new PbfReader(bytes);
  return {
    name: reader.readString(),
    ref: reader.readString(),
    signposts: [reader.readString(), reader.readString()],
    isTunnel: reader.pos < bytes.length && reader.readBoolean(),
  };
}
