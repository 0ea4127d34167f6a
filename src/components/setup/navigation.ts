import { router } from 'expo-router';

import { nextMissingStep, type SetupStep } from '@/services/rules/setup';
import { currentSnapshot } from '@/stores/tracking';

export function goToDashboard(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/dashboard');
}

export function continueAfter(step: SetupStep): void {
  const next = nextMissingStep(currentSnapshot(), step);
  if (next) router.navigate(`/${next}`);
  else goToDashboard();
}
