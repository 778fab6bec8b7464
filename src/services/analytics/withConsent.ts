import type { Analytics } from "../types/analytics.types";
import type { SettingsStore } from "../types/settings.types";

/** Forwards a call to `analytics` only if the stored `analytics` setting is on at delivery. */
export function withConsent(analytics: Analytics, settings: SettingsStore): Analytics {
  function deliverIfEnabled(deliver: () => void): void {
    settings
      .waitUntilLoaded()
      .then(() => settings.getState().analytics && deliver())
      .catch(() => undefined);
  }

  return {
    trackEvent: (event) => deliverIfEnabled(() => analytics.trackEvent(event)),
    reportCrash: (report) => deliverIfEnabled(() => analytics.reportCrash(report)),
  };
}
