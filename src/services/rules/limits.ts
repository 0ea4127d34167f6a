export interface Limits {
  /** Shared by all monitored apps. */
  swipes: number;
  minutes: number | null;
  /** Apps' own swipe limits. One above the shared limit takes its place for that app. */
  own: ReadonlyMap<string, number>;
}

export interface Range {
  min: number;
  max: number;
}

export const SWIPE_RANGE: Range = { min: 10, max: 2000 };
export const MINUTES_RANGE: Range = { min: 5, max: 600 };
export const DEFAULT_LIMITS: Limits = { swipes: 150, minutes: null, own: new Map() };

export function isInRange(value: number, { min, max }: Range): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

export function assertInRange({ swipes, minutes, own }: Limits): void {
  const check = (name: string, value: number, range: Range): void => {
    if (isInRange(value, range)) return;
    throw new RangeError(
      `${name} must be a whole number from ${range.min} to ${range.max}, not ${value}`,
    );
  };
  check('The swipe limit', swipes, SWIPE_RANGE);
  if (minutes !== null) check('The minutes limit', minutes, MINUTES_RANGE);
  own.forEach((limit, packageName) => check(`The limit for ${packageName}`, limit, SWIPE_RANGE));
}

/** The lowest of each limit. */
export function strictest(first: Limits, others: readonly Limits[]): Limits {
  return others.reduce((lowest, next) => {
    const own = new Map(lowest.own);
    next.own.forEach((limit, app) => own.set(app, Math.min(limit, own.get(app) ?? limit)));
    const minutes = [lowest.minutes, next.minutes].filter((limit) => limit !== null);
    return {
      swipes: Math.min(lowest.swipes, next.swipes),
      minutes: minutes.length > 0 ? Math.min(...minutes) : null,
      own,
    };
  }, first);
}

export function areSameLimits(a: Limits, b: Limits): boolean {
  const sameOwn = a.own.size === b.own.size && [...a.own].every(([app, n]) => b.own.get(app) === n);
  return sameOwn && a.swipes === b.swipes && a.minutes === b.minutes;
}
