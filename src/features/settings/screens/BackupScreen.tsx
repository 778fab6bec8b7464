import { Banner } from "@/src/components/common/Banner";
import { Screen } from "@/src/components/common/Screen";
import { DataSection } from "@/src/features/journey/components/DataSection";
import { FloatingTransferStatus } from "@/src/features/journey/components/FloatingTransferStatus";
import { QueryFallback } from "@/src/features/journey/components/QueryFallback";
import { useJourneyOverview } from "@/src/features/journey/hooks/useJourneyQuery";
import { useTransfer } from "@/src/features/journey/hooks/useTransfer";

import { SETTINGS_STRINGS } from "../constants/strings";

export function BackupScreen() {
  const [result, retry] = useJourneyOverview();
  const transfer = useTransfer();

  return (
    <>
      <Screen title={SETTINGS_STRINGS.backUpAndRestore} variant="detail">
        <Banner
          icon="phone-portrait"
          tone="tint"
          title={SETTINGS_STRINGS.backupTitle}
          message={SETTINGS_STRINGS.backupMessage}
        />
        {result.status === "ready" ? (
          <DataSection overview={result.value} transfer={transfer} />
        ) : (
          <QueryFallback status={result.status} onRetry={retry} />
        )}
      </Screen>
      <FloatingTransferStatus transfer={transfer} />
    </>
  );
}
