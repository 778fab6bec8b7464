import type { SqlExecutor } from "@/src/database/database.types";
import {
  deleteExploredCells,
  type ExploredCell,
  insertExploredCells,
  selectExploredTotals,
} from "@/src/features/fog/data/exploredCellsTable";

import { getDayMetrics } from "./achievements";
import {
  backdateAchievements,
  updateAchievements,
  upsertEarnedAchievement,
} from "./achievementsTable";
import { getDayKey } from "./dayKeys";
import {
  deleteDayRows,
  insertCompletedRoute,
  insertCountryVisit,
  recomputeDay,
  selectDay,
  selectDays,
} from "./daysTable";
import { upsertLastBackupAt } from "./lastBackupTable";
import { mergeSegment } from "./segmentsTable";
import { STREAK_MIN_DISTANCE_M } from "./streaks";
import type {
  AchievementId,
  CompletedRoute,
  CountryVisit,
  DayKey,
  EarnedAchievement,
  TrackSegment,
} from "../types/journey.types";

export interface JourneyChange {
  hasCellChange: boolean;
  awardedIds: AchievementId[];
  revokedIds: AchievementId[];
}

/** The writes of one transaction. `finishWrites` updates the rows that derive from them. */
export class JourneyWriter {
  readonly changedDayKeys = new Set<DayKey>();
  private hasCellChange = false;
  /** Day metrics take a scan of all days, so they are evaluated only when one may have changed. */
  private areDayMetricsStale = false;
  private hasNewBackupTime = false;

  constructor(readonly transaction: SqlExecutor) {}

  async addCells(cells: readonly ExploredCell[]): Promise<void> {
    if (cells.length === 0) return;
    if ((await insertExploredCells(this.transaction, cells)) > 0) this.hasCellChange = true;
  }

  async addSegment(segment: TrackSegment): Promise<void> {
    if (await mergeSegment(this.transaction, segment)) this.changedDayKeys.add(segment.dayKey);
  }

  async addCountryVisit(visit: CountryVisit): Promise<void> {
    if (!(await insertCountryVisit(this.transaction, visit))) return;
    this.changedDayKeys.add(visit.dayKey);
    this.areDayMetricsStale = true;
  }

  async addCompletedRoute(route: CompletedRoute): Promise<void> {
    if (!(await insertCompletedRoute(this.transaction, route))) return;
    this.changedDayKeys.add(route.dayKey);
    this.areDayMetricsStale = true;
  }

  /** `finishWrites` revokes it again unless the journey meets its target. */
  async addEarnedAchievement(achievement: EarnedAchievement): Promise<void> {
    await upsertEarnedAchievement(this.transaction, achievement);
    this.areDayMetricsStale = true;
  }

  async setLastBackupAt(createdAt: number): Promise<void> {
    await upsertLastBackupAt(this.transaction, createdAt);
    this.hasNewBackupTime = true;
  }

  async deleteDay(dayKey: DayKey): Promise<void> {
    await deleteDayRows(this.transaction, dayKey);
    this.areDayMetricsStale = true;
  }

  async deleteCells(): Promise<void> {
    await deleteExploredCells(this.transaction);
    this.hasCellChange = true;
  }

  async deleteAllDays(): Promise<void> {
    await this.transaction.executeScript(
      `DELETE FROM track_points; DELETE FROM track_segments; DELETE FROM country_visits;
       DELETE FROM completed_routes; DELETE FROM journey_days; DELETE FROM last_backup`,
    );
    this.areDayMetricsStale = true;
  }

  /** Resolves with null when nothing changed. */
  async finishWrites(now: number): Promise<JourneyChange | null> {
    const { transaction, hasCellChange } = this;
    const hasDayChange = this.areDayMetricsStale || this.changedDayKeys.size > 0;
    if (!hasCellChange && !hasDayChange && !this.hasNewBackupTime) return null;

    for (const dayKey of this.changedDayKeys) await this.updateDay(dayKey);
    const metrics = {
      exploredAreaKm2: (await selectExploredTotals(transaction)).areaKm2,
      ...(this.areDayMetricsStale && getDayMetrics(await selectDays(transaction))),
    };
    const achievementChange = await updateAchievements(transaction, metrics, now);
    const todayKey = getDayKey(now);
    const hasAddedToPastDay = [...this.changedDayKeys].some((dayKey) => dayKey < todayKey);
    if (hasAddedToPastDay && this.areDayMetricsStale) await backdateAchievements(transaction, now);
    return { hasCellChange, ...achievementChange };
  }

  private async updateDay(dayKey: DayKey): Promise<void> {
    if (this.areDayMetricsStale) return recomputeDay(this.transaction, dayKey);
    const wasStreakDay = await this.isStreakDay(dayKey);
    await recomputeDay(this.transaction, dayKey);
    this.areDayMetricsStale = !wasStreakDay && (await this.isStreakDay(dayKey));
  }

  private async isStreakDay(dayKey: DayKey): Promise<boolean> {
    const day = await selectDay(this.transaction, dayKey);
    return day !== undefined && day.distanceM >= STREAK_MIN_DISTANCE_M;
  }
}
