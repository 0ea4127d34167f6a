import { MINUTE_MS } from '@/native/localTime';

export interface Usage {
  swipes: number;
  foregroundMs: number;
}

/** What a day's limits have led to. It only ever grows, whatever happens to counts or settings. */
export interface Blocks {
  /** When each package was blocked. */
  apps: ReadonlyMap<string, number>;
  /** False while the only blocks were carried here by a clock that moved back. */
  overLimit: boolean;
  /** The highest shared limits reached, or 0. */
  reachedSwipes: number;
  reachedMinutes: number;
}

export interface Day {
  date: string;
  usage: ReadonlyMap<string, Usage>;
  blocks: Blocks;
  trackingOff: boolean;
  closed: boolean;
}

export const NO_USAGE: Usage = { swipes: 0, foregroundMs: 0 };
export const NO_BLOCKS: Blocks = {
  apps: new Map(),
  overLimit: false,
  reachedSwipes: 0,
  reachedMinutes: 0,
};

export function emptyDay(date: string): Day {
  return { date, usage: new Map(), blocks: NO_BLOCKS, trackingOff: false, closed: false };
}

export function usageOf(day: Day, packageName: string): Usage {
  return day.usage.get(packageName) ?? NO_USAGE;
}

export function addUsage(a: Usage, b: Usage): Usage {
  return { swipes: a.swipes + b.swipes, foregroundMs: a.foregroundMs + b.foregroundMs };
}

/** Across the given packages, or across all that were used. */
export function totalUsage(day: Day, packages: Iterable<string> = day.usage.keys()): Usage {
  let total = NO_USAGE;
  for (const packageName of packages) total = addUsage(total, usageOf(day, packageName));
  return total;
}

export function wholeMinutes({ foregroundMs }: Usage): number {
  return Math.floor(foregroundMs / MINUTE_MS);
}

export function hasWall(day: Day): boolean {
  return day.blocks.apps.size > 0;
}
