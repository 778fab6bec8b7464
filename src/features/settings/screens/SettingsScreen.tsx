import Constants from "expo-constants";
import { type Href, router } from "expo-router";

import { AppText } from "@/src/components/common/AppText";
import { Row } from "@/src/components/common/Row";
import { RowGroup } from "@/src/components/common/RowGroup";
import { Screen } from "@/src/components/common/Screen";

import { AppSummaryCard } from "../components/AppSummaryCard";
import { BackgroundLocationRow } from "../components/BackgroundLocationRow";
import { EraseButtons } from "../components/EraseButtons";
import { RestorePurchasesRow } from "../components/RestorePurchasesRow";
import { SettingSwitchRow } from "../components/SettingSwitchRow";
import { UnitsRow } from "../components/UnitsRow";
import { SETTINGS_STRINGS } from "../constants/strings";

function getLinkProps(href: Href) {
  return { hasChevron: true, onPress: () => router.navigate(href) };
}

export function SettingsScreen() {
  return (
    <Screen title={SETTINGS_STRINGS.title} variant="tab">
      <AppSummaryCard />

      <RowGroup title={SETTINGS_STRINGS.mapAndNavigation}>
        <UnitsRow />
        <SettingSwitchRow
          setting="voice"
          icon="volume-high"
          title={SETTINGS_STRINGS.voice}
          caption={SETTINGS_STRINGS.voiceCaption}
        />
        <SettingSwitchRow
          setting="fogEnabled"
          icon="mdi:weather-fog"
          title={SETTINGS_STRINGS.fog}
          caption={SETTINGS_STRINGS.fogCaption}
        />
        <BackgroundLocationRow />
      </RowGroup>

      <RowGroup title={SETTINGS_STRINGS.yourData}>
        <SettingSwitchRow
          setting="recordJourney"
          icon="footsteps"
          title={SETTINGS_STRINGS.recordJourney}
          caption={SETTINGS_STRINGS.recordJourneyCaption}
        />
        <SettingSwitchRow
          setting="analytics"
          icon="stats-chart"
          title={SETTINGS_STRINGS.analytics}
          caption={SETTINGS_STRINGS.analyticsCaption}
        />
        <Row
          icon="mdi:backup-restore"
          title={SETTINGS_STRINGS.backUpAndRestore}
          caption={SETTINGS_STRINGS.backUpAndRestoreCaption}
          {...getLinkProps("/backup")}
        />
        <EraseButtons />
      </RowGroup>

      <RowGroup title={SETTINGS_STRINGS.more}>
        <RestorePurchasesRow />
        <Row
          icon="apps"
          title={SETTINGS_STRINGS.widgetHelp}
          caption={SETTINGS_STRINGS.widgetHelpCaption}
          {...getLinkProps("/widget-help")}
        />
        <Row
          icon="lock-closed"
          title={SETTINGS_STRINGS.privacy}
          caption={SETTINGS_STRINGS.privacyCaption}
          {...getLinkProps("/privacy")}
        />
        <Row
          icon="document-text"
          title={SETTINGS_STRINGS.credits}
          caption={SETTINGS_STRINGS.creditsCaption}
          {...getLinkProps("/credits")}
        />
      </RowGroup>

      <AppText variant="small" color="textSecondary" align="center">
        {SETTINGS_STRINGS.formatVersion(Constants.expoConfig?.version ?? "")}
      </AppText>
    </Screen>
  );
}
