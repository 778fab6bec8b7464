export type RouteErrorCode =
  | "noRoadNearby"
  | "noRoute"
  | "tooFar"
  | "outsideMapData"
  | "noConnection"
  | "timeout"
  | "invalidMapData"
  | "cancelled";

export class RouteError extends Error {
  readonly code: RouteErrorCode;

  constructor(code: RouteErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "RouteError";
    this.code = code;
  }
}
