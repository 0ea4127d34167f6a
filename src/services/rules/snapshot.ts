import type { Day } from './day';
import type { Plan } from './plan';
import type { ServiceState, Status } from './status';
import type { Streak } from './streak';

/** How things stand after a turn of the tracker. */
export interface Snapshot {
  today: Day;
  plan: Plan;
  status: Status;
  streak: Streak;
  service: ServiceState;
  wallUnavailable: boolean;
}

export type ProtectionGap = 'trackingOff' | 'noApps' | 'stalled' | 'blockingInactive';

export function isTrackingOn({ status, service }: Snapshot): boolean {
  return status.consented && service !== 'off';
}

/** The most urgent reason why the user is not protected. */
export function protectionGap(snapshot: Snapshot): ProtectionGap | null {
  if (!isTrackingOn(snapshot)) return 'trackingOff';
  if (!snapshot.plan.apps.some((app) => app.enabled)) return 'noApps';
  if (snapshot.service === 'stalled') return 'stalled';
  return snapshot.wallUnavailable ? 'blockingInactive' : null;
}
