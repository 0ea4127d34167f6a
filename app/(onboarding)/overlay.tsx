import type { ReactElement } from 'react';

import { continueAfter } from '@/components/setup/navigation';
import { RestrictedHelp } from '@/components/setup/RestrictedHelp';
import { SettingsGuide } from '@/components/setup/SettingsGuide';
import { StepFrame } from '@/components/setup/StepFrame';
import { usePermissionTrip } from '@/components/setup/usePermissionTrip';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PageScroll } from '@/components/ui/Page';
import { colors } from '@/design/tokens';
import { t } from '@/i18n';
import type { Snapshot } from '@/services/rules/snapshot';
import { systemPages } from '@/stores/systemPages';
import { tracker, useSnapshotValue } from '@/stores/tracking';

const isAllowed = ({ status }: Snapshot): boolean => status.overlayPermission;

export default function OverlayStep(): ReactElement {
  const trip = usePermissionTrip('overlay', isAllowed, systemPages.overlay);
  const isGranted = useSnapshotValue(isAllowed);
  const skip = (): Promise<void> => tracker.skipOverlay().then(() => continueAfter('overlay'));
  return (
    <StepFrame
      step="overlay"
      title={t('overlay.title')}
      actions={
        <>
          <Button label={t(isGranted ? 'overlay.next' : 'overlay.allow')} onPress={trip.leave} />
          {!isGranted && <Button look="quiet" label={t('overlay.skip')} onPress={skip} />}
        </>
      }
    >
      <PageScroll key={String(trip.wasRefused)}>
        {trip.wasRefused && <RestrictedHelp title={t('overlay.stillOff')} />}
        <AppText color={colors.textSoft}>{t('overlay.lead')}</AppText>
        <SettingsGuide step="overlay" />
      </PageScroll>
    </StepFrame>
  );
}
