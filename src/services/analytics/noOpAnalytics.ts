import type { Analytics } from "../types/analytics.types";

export const noOpAnalytics: Analytics = {
  trackEvent: () => undefined,
  reportCrash: () => undefined,
};
