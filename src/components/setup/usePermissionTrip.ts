import { useRef, useState } from 'react';

import type { SetupStep } from '@/services/rules/setup';
import type { Snapshot } from '@/services/rules/snapshot';
import { currentSnapshot, tracker } from '@/stores/tracking';

import { continueAfter } from './navigation';
import { useOnReturn } from '../shell/useOnReturn';

/** A trip to system settings, checked on return. It goes straight on if there is nothing to grant. */
export function usePermissionTrip(
  step: SetupStep,
  isGranted: (snapshot: Snapshot) => boolean,
  openSettings: () => Promise<void>,
): { leave: () => void; wasRefused: boolean } {
  const isAway = useRef(false);
  const [wasRefused, setRefused] = useState(false);

  const finishIfGranted = (): boolean => {
    void tracker.refresh();
    if (!isGranted(currentSnapshot())) return false;
    setRefused(false);
    continueAfter(step);
    return true;
  };

  useOnReturn(() => {
    if (!isAway.current) return;
    isAway.current = false;
    if (!finishIfGranted()) setRefused(true);
  });

  const leave = (): void => {
    if (finishIfGranted()) return;
    isAway.current = true;
    // Android Go has no overlay page to open.
    openSettings().catch(() => setRefused(true));
  };
  return { leave, wasRefused };
}
