import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { nextMissingStep } from '@/services/rules/setup';
import { currentSnapshot } from '@/stores/tracking';

export default function Launch(): ReactElement {
  const snapshot = currentSnapshot();
  const step = snapshot.status.onboardingDone ? undefined : nextMissingStep(snapshot);
  return <Redirect href={`/${step ?? 'dashboard'}`} />;
}
