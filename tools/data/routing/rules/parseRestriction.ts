import type { TravelMode } from "@/src/services/types/router.types";
import type { OsmMember, OsmRelation, OsmTags } from "@/tools/data/osm/osm.types";

import { ACCESS_KEYS } from "./access";

export interface Restriction {
  mode: TravelMode;
  /** "no" forbids the move; "only" forbids every other move. */
  kind: "no" | "only";
  fromWayIds: number[];
  /** Exactly one of `viaNodeId` and `viaWayIds` is given. */
  viaNodeId: number | undefined;
  viaWayIds: number[];
  toWayIds: number[];
}

const RESTRICTED_MODES: TravelMode[] = ["drive", "cycle"];

function getRestrictionValue(tags: OsmTags, mode: TravelMode): string | undefined {
  const vehicles = ACCESS_KEYS[mode];
  const exceptions = tags.except?.split(/[;,]/).map((vehicle) => vehicle.trim()) ?? [];
  if (vehicles.some((vehicle) => exceptions.includes(vehicle))) return undefined;

  const specificValue = vehicles.map((vehicle) => tags[`restriction:${vehicle}`]).find(Boolean);
  const typeVehicle = tags.type?.split(":")[1];
  const appliesToMode = typeVehicle === undefined || vehicles.includes(typeVehicle);
  return specificValue ?? (appliesToMode ? tags.restriction : undefined);
}

/** Returns one restriction per affected mode; none for any other or incomplete relation. */
export function parseRestriction({ tags, members }: OsmRelation): Restriction[] {
  if (!tags?.type?.startsWith("restriction")) return [];
  const getIds = (role: string, type: OsmMember["type"]) => {
    return members.filter((m) => m.role === role && m.type === type).map(({ ref }) => ref);
  };
  const viaWayIds = getIds("via", "way");
  const viaNodeId = viaWayIds.length === 0 ? getIds("via", "node")[0] : undefined;
  if (viaWayIds.length === 0 && viaNodeId === undefined) return [];
  const memberIds = {
    fromWayIds: getIds("from", "way"),
    viaNodeId,
    viaWayIds,
    toWayIds: getIds("to", "way"),
  };

  return RESTRICTED_MODES.flatMap((mode) => {
    const value = getRestrictionValue(tags, mode) ?? "";
    const kind = value.split("_")[0];
    // "no_right_turn_on_red" leaves the turn itself legal.
    if ((kind !== "no" && kind !== "only") || value.endsWith("_on_red")) return [];
    return { mode, kind, ...memberIds };
  });
}
