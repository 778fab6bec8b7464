import { View } from "react-native";

import { Row } from "@/src/components/common/Row";
import { RowGroup } from "@/src/components/common/RowGroup";
import { SectionHeader } from "@/src/components/common/SectionHeader";
import { useServices } from "@/src/services/ServicesContext";

import { TRANSFER_STRINGS } from "../constants/strings";
import type { TransferControls } from "../hooks/useTransfer";
import { getJourneyTransfers } from "../transfer/journeyTransfers";
import type { JourneyOverview } from "../types/journey.types";
import { formatShortDate } from "../utils/dayLabels";

interface Props {
  overview: JourneyOverview;
  transfer: TransferControls;
}

export function DataSection({ overview: { lastBackupAt, todayKey }, transfer }: Props) {
  const transfers = getJourneyTransfers(useServices());

  function getRowProps(kind: "exportBackup" | "restoreBackup" | "importGpx") {
    return {
      hasChevron: true,
      disabled: transfer.state.status === "running",
      onPress: () => transfer.startTransfer(kind, transfers[kind]),
    };
  }

  return (
    <View>
      <SectionHeader title={TRANSFER_STRINGS.section} />
      <RowGroup>
        <Row
          icon="share-outline"
          title={TRANSFER_STRINGS.backUp}
          caption={
            lastBackupAt === null
              ? TRANSFER_STRINGS.neverBackedUp
              : TRANSFER_STRINGS.formatLastBackup(formatShortDate(lastBackupAt, todayKey))
          }
          {...getRowProps("exportBackup")}
        />
        <Row
          icon="mdi:backup-restore"
          title={TRANSFER_STRINGS.restore}
          caption={TRANSFER_STRINGS.restoreCaption}
          {...getRowProps("restoreBackup")}
        />
        <Row
          icon="mdi:map-marker-path"
          title={TRANSFER_STRINGS.importGpx}
          caption={TRANSFER_STRINGS.importGpxCaption}
          {...getRowProps("importGpx")}
        />
      </RowGroup>
    </View>
  );
}
