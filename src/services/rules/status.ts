/** Set-up, and where the tracker left off. */
export interface Status {
  consented: boolean;
  overlaySkipped: boolean;
  onboardingDone: boolean;
  /** The two permissions as last seen. */
  accessibilityEnabled: boolean;
  overlayPermission: boolean;
  today: string;
  /** The first date of tracking, or of the last deletion: no earlier date is filled in. */
  trackingSince: string | null;
  /** The last date on which the service was known to run. */
  lastHeardOn: string | null;
}

export type ServiceState = 'off' | 'running' | 'stalled';

export function newStatus(today: string): Status {
  return {
    consented: false,
    overlaySkipped: false,
    onboardingDone: false,
    accessibilityEnabled: false,
    overlayPermission: false,
    today,
    trackingSince: null,
    lastHeardOn: null,
  };
}
