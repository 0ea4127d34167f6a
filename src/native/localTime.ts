import type { Moment } from './TrackerBridge';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

type Clock = Pick<Moment, 't' | 'utcOffsetMinutes'>;

// Hermes keeps a stale time zone, so local time is always worked out from the phone's own offset.
const localMs = ({ t, utcOffsetMinutes }: Clock): number => t + utcOffsetMinutes * MINUTE_MS;

/** The local date as YYYY-MM-DD, which sorts as text. */
export function dateOf(clock: Clock): string {
  return new Date(localMs(clock)).toISOString().slice(0, 10);
}

export function msUntilMidnight(clock: Clock): number {
  return (Math.floor(localMs(clock) / DAY_MS) + 1) * DAY_MS - localMs(clock);
}

export function later(moment: Moment, ms: number): Moment {
  return {
    t: moment.t + ms,
    utcOffsetMinutes: moment.utcOffsetMinutes,
    elapsed: moment.elapsed + ms,
  };
}
