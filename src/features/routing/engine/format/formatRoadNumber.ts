/** Returns the name of a road that has only the number `ref`: "A 5", but "Route 28" for "28". */
export function formatRoadNumber(ref: string): string {
  return /^\d+$/.test(ref) ? `Route ${ref}` : ref;
}
