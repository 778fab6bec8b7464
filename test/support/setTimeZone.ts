import { runInThisContext } from "node:vm";

/** Jest hands tests a copy of `process`, and only the real one changes the time zone. */
const { env }: NodeJS.Process = runInThisContext("process");
const originalTimeZone = env.TZ;

/** Sets the IANA time zone of `Date`. Without an argument, restores the original one. */
export function setTimeZone(timeZone = originalTimeZone): void {
  if (timeZone === undefined) delete env.TZ;
  else env.TZ = timeZone;
}
