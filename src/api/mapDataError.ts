type MapDataErrorCode = "unreachable" | "corrupt" | "unsupportedVersion";

export class MapDataError extends Error {
  readonly code: MapDataErrorCode;

  constructor(code: MapDataErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "MapDataError";
    this.code = code;
  }
}
