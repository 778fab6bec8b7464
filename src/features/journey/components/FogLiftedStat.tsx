import { useCallback } from "react";

import { FigureTile } from "@/src/components/common/FigureTile";
import { useSetting } from "@/src/hooks/useSetting";
import { getAreaQuantity } from "@/src/utils/format";

import { JOURNEY_STRINGS } from "../constants/strings";
import { useJourneyQuery } from "../hooks/useJourneyQuery";
import type { Journey } from "../types/journey.types";

interface Props {
  /** Epoch milliseconds at which the navigation started. */
  startedAt: number;
}

/** The arrival sheet's tile for newly explored area. It is absent when the trip added none. */
export function FogLiftedStat({ startedAt }: Props) {
  const units = useSetting("units");
  const [result] = useJourneyQuery(
    useCallback((journey: Journey) => journey.getAreaExploredSince(startedAt), [startedAt]),
  );
  if (result.status !== "ready" || result.value === 0) return null;

  const { value, unit } = getAreaQuantity(result.value, units);
  return <FigureTile label={JOURNEY_STRINGS.fogLifted} quantity={{ value: `+${value}`, unit }} />;
}
