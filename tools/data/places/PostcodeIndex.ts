import type { IndexedPlace } from "@/src/features/search/engine/format/indexedPlace.types";
import type { LatLon } from "@/src/types/geo.types";
import { interpolatePosition } from "@/src/utils/geo/spherical";

import { POSTCODE_IMPORTANCE } from "./getImportance";

interface PostcodeArea {
  postcode: string;
  town: string;
  /** The mean position of the addresses. */
  center: LatLon;
  addressCount: number;
}

/** Groups addresses by postcode and town, because two countries can use the same postcode. */
export class PostcodeIndex {
  private readonly areasById = new Map<string, PostcodeArea>();

  addAddress(postcode: string, town: string, position: LatLon): void {
    const id = `postcode/${postcode}/${town}`;
    const area = this.areasById.get(id) ?? { postcode, town, center: position, addressCount: 0 };
    area.addressCount++;
    area.center = interpolatePosition(area.center, position, 1 / area.addressCount);
    this.areasById.set(id, area);
  }

  *createPlaces(): Generator<IndexedPlace> {
    for (const [id, { postcode, town, center }] of this.areasById) {
      const place = { id, name: postcode, category: "postcode", ...center, address: town };
      yield { place, names: [postcode], locality: town, importance: POSTCODE_IMPORTANCE };
    }
  }
}
