import { SummaryCard } from "@/src/components/common/SummaryCard";
import { getBytesQuantity } from "@/src/utils/format";

import { OFFLINE_STRINGS, SELECTOR_STRINGS } from "../constants/strings";
import { useStoredSize } from "../hooks/useStoredSize";
import type { Region } from "../types/region.types";

const UNKNOWN_QUANTITY = { value: SELECTOR_STRINGS.unknownSize, unit: "" };

interface Props {
  regions: Region[];
  /** In bytes. */
  freeSpace: number;
}

export function StorageSummary({ regions, freeSpace }: Props) {
  const storedSize = useStoredSize(regions);
  const storedQuantity = storedSize === null ? UNKNOWN_QUANTITY : getBytesQuantity(storedSize);

  return (
    <SummaryCard
      items={[
        { label: OFFLINE_STRINGS.mapsStored, quantity: storedQuantity },
        { label: OFFLINE_STRINGS.freeSpace, quantity: getBytesQuantity(freeSpace) },
      ]}
    />
  );
}
