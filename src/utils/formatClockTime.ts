import { format } from "date-fns/format";
import { getCalendars } from "expo-localization";

/** Formats epoch milliseconds as "21:47" or "9:47 pm", following the device's clock setting. */
export function formatClockTime(timestamp: number): string {
  const uses24HourClock = getCalendars()[0].uses24hourClock ?? true;
  return format(timestamp, uses24HourClock ? "H:mm" : "h:mm aaa");
}
