import { PbfReader, PbfWriter } from "pbf";

/** The texts of a road. An absent text is empty. */
export interface RoadLabel {
  name: string;
  /** The road number, such as "A 5". */
  ref: string;
  /** Signposted destinations along the edge's stored direction, then against it. */
  signposts: [forward: string, backward: string];
}

export function encodeRoadLabel({ name, ref, signposts }: RoadLabel): Uint8Array {
  const writer = new PbfWriter();
  for (const text of [name, ref, ...signposts]) writer.writeString(text);
  return writer.finish();
}

export function decodeRoadLabel(bytes: Uint8Array): RoadLabel {
  const reader = new PbfReader(bytes);
  return {
    name: reader.readString(),
    ref: reader.readString(),
    signposts: [reader.readString(), reader.readString()],
  };
}
