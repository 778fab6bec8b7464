import { CREATE_PLACE_TABLES } from "./001-places";
import { CREATE_MAP_DATA_TABLES } from "./002-mapData";
import { CREATE_NAVIGATION_TABLES } from "./003-navigation";
import { CREATE_JOURNEY_TABLES } from "./004-journey";

/** The schema version is the length of this list. Append only: released scripts never change. */
export const MIGRATIONS: readonly string[] = [
  CREATE_PLACE_TABLES,
  CREATE_MAP_DATA_TABLES,
  CREATE_NAVIGATION_TABLES,
  CREATE_JOURNEY_TABLES,
];
