import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { t } from '@/i18n';
import { protectionGap, type ProtectionGap } from '@/services/rules/snapshot';
import { systemPages } from '@/stores/systemPages';
import { useSnapshotValue, useTracking } from '@/stores/tracking';

import { StorageRemedy } from '../shell/StorageRemedy';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const WAYS_OUT: Record<ProtectionGap, () => void> = {
  trackingOff: () => router.navigate('/disclosure'),
  noApps: () => router.navigate('/picker'),
  stalled: systemPages.accessibility,
  blockingInactive: () => router.navigate('/overlay'),
};

/** The one most urgent thing that is wrong. */
export function AttentionBanner(): ReactElement | null {
  const gap = useSnapshotValue(protectionGap);
  const problem = useTracking((state) => state.storageProblem);
  if (gap) {
    return (
      <Notice
        tone={gap === 'stalled' || gap === 'blockingInactive' ? 'error' : 'warning'}
        title={t(`attention.${gap}.title`)}
        body={t(`attention.${gap}.body`)}
      >
        <Button label={t(`attention.${gap}.action`)} onPress={WAYS_OUT[gap]} />
      </Notice>
    );
  }
  return (
    problem && (
      <Notice
        tone="error"
        title={t('storage.writeTitle')}
        body={t('storage.writeBody', { cause: t(`storage.${problem}`) })}
      >
        <StorageRemedy problem={problem} />
      </Notice>
    )
  );
}
