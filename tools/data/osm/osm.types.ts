export type OsmTags = Readonly<Record<string, string | undefined>>;

export interface OsmNode {
  type: "node";
  id: number;
  lat: number;
  lon: number;
  /** Absent on an untagged element. */
  tags?: OsmTags;
}

export interface OsmWay {
  type: "way";
  id: number;
  /** Node IDs. An extract may lack some of these nodes. */
  refs: number[];
  tags?: OsmTags;
}

export interface OsmMember {
  type: "node" | "way" | "relation";
  ref: number;
  role: string;
}

export interface OsmRelation {
  type: "relation";
  id: number;
  members: OsmMember[];
  tags?: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

export interface OsmVisitor {
  onNode?: (node: OsmNode) => void;
  onWay?: (way: OsmWay) => void;
  onRelation?: (relation: OsmRelation) => void;
}
