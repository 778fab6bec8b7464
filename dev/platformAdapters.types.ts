import type { Adapters } from "@/src/services/createServices";

/** The adapters that the dev entry takes from the platform. It simulates the others. */
export type PlatformAdapters = Omit<
  Adapters,
  "analytics" | "billingStore" | "clock" | "deviceStorage" | "location"
> &
  Partial<Pick<Adapters, "deviceStorage" | "location">>;
