import { DAY_MS } from '@/native/localTime';

import { hasWall, type Day } from './day';

const EVENT_DAYS = 35;
/** Enough to catch up after a gap, and too few for a wrong clock to erase the history. */
const MOST_DATES_AT_ONCE = 7;

export function oldestEventKept(now: number): number {
  return now - EVENT_DAYS * DAY_MS;
}

/** The oldest dates whose daily stats are more than a year old. */
export function expiredDates(days: Iterable<Day>, today: string): string[] {
  const yearAgo = `${Number(today.slice(0, 4)) - 1}${today.slice(4)}`;
  return [...days]
    .filter((day) => day.date < yearAgo && (day.usage.size > 0 || hasWall(day)))
    .map((day) => day.date)
    .sort()
    .slice(0, MOST_DATES_AT_ONCE);
}
