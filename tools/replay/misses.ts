import type { Outcome } from './trace';

const SECONDS_TOLERANCE = 1;
const WALL_LATE_MS = 250;

function isOnTime(actual: number | null | undefined, expected: number | null): boolean {
  if (typeof actual !== 'number' || expected === null) return actual === expected;
  return actual >= expected && actual <= expected + WALL_LATE_MS;
}

/** Describes each field in which the outcome falls outside what the trace expects. */
export function misses(actual: Outcome, expected: Partial<Outcome> = {}): string[] {
  const { wall = actual.wall, seconds = actual.seconds } = expected;
  const matches: Record<keyof Outcome, boolean> = {
    swipes: actual.swipes === expected.swipes,
    seconds: Math.abs(actual.seconds - seconds) <= SECONDS_TOLERANCE,
    wall:
      actual.wall.length === wall.length &&
      wall.every((span, i) => span.every((ms, edge) => isOnTime(actual.wall[i]?.[edge], ms))),
    streak: actual.streak === expected.streak,
    best: actual.best === expected.best,
  };
  return (Object.keys(expected) as (keyof Outcome)[])
    .filter((field) => !matches[field])
    .map((field) => {
      const [wanted, got] = [expected[field], actual[field]].map((value) => JSON.stringify(value));
      return `expected ${field} ${wanted}, got ${got}`;
    });
}
