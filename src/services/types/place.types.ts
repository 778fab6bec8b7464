import type { LatLon } from "@/src/types/geo.types";

export interface Place extends LatLon {
  /** The source id, e.g. "node/123". */
  id: string;
  name: string;
  /** A category id. Stored places may hold ids that this release no longer knows. */
  category: string;
  /** Empty when unknown. */
  address: string;
  /** Wikidata id. */
  kbId?: string;
  openingHours?: string;
  phone?: string;
  website?: string;
  /** Epoch milliseconds. */
  savedAt?: number;
}

export interface PlaceQuery {
  text: string;
  /** The viewport center, which biases the ranking. */
  center: LatLon;
  /** The user's position; category results sort by distance from it when it is near `center`. */
  userPosition?: LatLon;
  savedPlaces?: readonly Place[];
}

export interface PlaceResults {
  places: Place[];
  order: "relevance" | "distance";
  /** True when place tiles that the query needs were unreachable. */
  isLimited: boolean;
}

export interface PlaceSearchOptions {
  signal?: AbortSignal;
  /** Receives the best results so far while tiles are still loading. */
  onPartialResults?: (results: PlaceResults) => void;
}

export interface PlaceSearch {
  searchPlaces: (query: PlaceQuery, options?: PlaceSearchOptions) => Promise<PlaceResults>;
  /** Resolves with the nearest address or street, or with null when none is near. */
  findNearestAddress: (position: LatLon) => Promise<string | null>;
  /** Resolves with the neighborhood or town around `position`, or with null when none is known. */
  findAreaName: (position: LatLon) => Promise<string | null>;
  /** Resolves with the indexed place that a map icon at `position` stands for, or with null. */
  findPlaceAt: (position: LatLon, name: string) => Promise<Place | null>;
}

export interface PlaceImage {
  /** A URI that an image view can load. */
  uri: string;
  author: string;
  license: string;
}

export interface PlaceDescription {
  description?: string;
  image?: PlaceImage;
}

export interface PlaceDetails {
  /** Resolves with null when the knowledge base has no entry for `place`. */
  getDescription: (place: Place) => Promise<PlaceDescription | null>;
}
