import type { AppEvent } from '@/native/TrackerBridge';

// One type per table. SQLite keeps booleans as 0 and 1.

export type MonitoredAppRow = {
  packageName: string;
  label: string;
  enabled: number;
  addedAt: number;
  stopsTomorrow: number;
};

export const GLOBAL_SCOPE = 'global';

export type LimitRuleRow = {
  id: string;
  scope: string;
  swipeLimit: number;
  minutesLimit: number | null;
  /** Null for the default limit, which nobody has saved. */
  updatedAt: number | null;
  /** Null for the saved limits; otherwise which of the sets held until tomorrow this is in. */
  heldSet: number | null;
};

export type ScrollEventRow = {
  id: string;
  packageName: string;
  occurredAt: number;
  kind: AppEvent['type'];
};

export type DailyStatRow = {
  date: string;
  packageName: string;
  swipes: number;
  foregroundMs: number;
  blockedAt: number | null;
};

export type DayResultRow = {
  date: string;
  totalSwipes: number;
  totalMinutes: number;
  underLimit: number;
  closed: number;
  trackingOff: number;
  reachedSwipes: number;
  reachedMinutes: number;
};

export type AppStateRow = {
  id: 1;
  accessibilityEnabled: number;
  overlayPermission: number;
  onboardingDone: number;
  wallActive: number;
  wallDate: string | null;
  consented: number;
  overlaySkipped: number;
  today: string;
  trackingSince: string | null;
  lastHeardOn: string | null;
  heldOn: string | null;
};
