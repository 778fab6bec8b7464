import { getExploredCells } from "@/src/features/fog/data/exploredCells";
import { memoizePerServices } from "@/src/services/memoizePerServices";
import { createStore } from "@/src/utils/store";

import { type JourneyChange, JourneyWriter } from "./JourneyWriter";
import type { AchievementId, Journey, JourneyServices } from "../types/journey.types";

interface JourneyStore extends Pick<
  Journey,
  "revision" | "unannouncedAchievementIds" | "markAchievementsAnnounced"
> {
  /** Runs `task` and the updates of derived rows as one transaction, then notifies subscribers. */
  runWrite: <Result>(task: (writer: JourneyWriter) => Promise<Result>) => Promise<Result>;
}

function createJourneyStore(services: JourneyServices): JourneyStore {
  const { clock, database } = services;
  const revision = createStore(0);
  const unannouncedIds = createStore<readonly AchievementId[]>([]);

  function removeUnannouncedIds(ids: readonly AchievementId[]): void {
    if (ids.length === 0) return;
    unannouncedIds.setState(unannouncedIds.getState().filter((id) => !ids.includes(id)));
  }

  function publishChange({ hasCellChange, awardedIds, revokedIds }: JourneyChange): void {
    removeUnannouncedIds(revokedIds);
    if (awardedIds.length > 0) {
      unannouncedIds.setState([...unannouncedIds.getState(), ...awardedIds]);
    }
    if (hasCellChange) getExploredCells(services).publishChange();
    revision.setState(revision.getState() + 1);
  }

  return {
    revision,
    unannouncedAchievementIds: unannouncedIds,
    markAchievementsAnnounced: removeUnannouncedIds,
    async runWrite(task) {
      const { result, change } = await database.runTransaction(async (transaction) => {
        const writer = new JourneyWriter(transaction);
        return { result: await task(writer), change: await writer.finishWrites(clock.getTime()) };
      });
      if (change) publishChange(change);
      return result;
    },
  };
}

export const getJourneyStore = memoizePerServices(createJourneyStore);
