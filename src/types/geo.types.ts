/** A WGS 84 position in degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** A WGS 84 position in GeoJSON order. */
export type Coordinate = [lon: number, lat: number];

/** A bounding box in degrees. `west > east` means that it crosses the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** A Web Mercator tile in the XYZ scheme. */
export interface TileId {
  zoom: number;
  x: number;
  y: number;
}
