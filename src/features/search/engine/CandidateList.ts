import type { PlaceTile } from "./format/placeTile";

export interface Candidate {
  tile: PlaceTile;
  entryIndex: number;
  /** Higher is better. */
  score: number;
}

/** Keeps the `capacity` candidates with the highest scores. */
export class CandidateList<Item extends Candidate = Candidate> {
  /** A candidate with a lower score cannot enter the list. */
  minScore = -Infinity;

  private readonly capacity: number;
  private readonly items: Item[] = [];

  constructor(capacity: number) {
    this.capacity = capacity;
  }

  add(item: Item): void {
    if (item.score < this.minScore) return;
    if (this.items.push(item) >= 2 * this.capacity) this.sortAndTruncate();
  }

  /** Returns the candidates, best first, and brings `minScore` up to date. */
  sortAndTruncate(): readonly Item[] {
    this.items.sort((a, b) => b.score - a.score);
    if (this.items.length >= this.capacity) {
      this.items.length = this.capacity;
      this.minScore = this.items[this.capacity - 1].score;
    }
    return this.items;
  }
}
