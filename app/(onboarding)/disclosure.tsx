import type { ReactElement } from 'react';

import { DisclosureFacts } from '@/components/setup/DisclosureFacts';
import { goToDashboard } from '@/components/setup/navigation';
import { RestrictedHelp } from '@/components/setup/RestrictedHelp';
import { SettingsGuide } from '@/components/setup/SettingsGuide';
import { StepFrame } from '@/components/setup/StepFrame';
import { usePermissionTrip } from '@/components/setup/usePermissionTrip';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PageScroll } from '@/components/ui/Page';
import { colors } from '@/design/tokens';
import { t } from '@/i18n';
import { isTrackingOn } from '@/services/rules/snapshot';
import { systemPages } from '@/stores/systemPages';
import { tracker } from '@/stores/tracking';

export default function Disclosure(): ReactElement {
  const trip = usePermissionTrip('disclosure', isTrackingOn, systemPages.accessibility);
  const agree = (): Promise<void> => tracker.giveConsent().then(trip.leave);
  const postpone = (): Promise<void> => tracker.postponeSetup().then(goToDashboard);
  return (
    <StepFrame
      step="disclosure"
      title={t('disclosure.title')}
      actions={
        <>
          <Button label={t('disclosure.agree')} onPress={agree} />
          <Button look="quiet" label={t('disclosure.notNow')} onPress={postpone} />
        </>
      }
    >
      {/* A new key scrolls back to the top, where the help appears. */}
      <PageScroll key={String(trip.wasRefused)}>
        {trip.wasRefused && <RestrictedHelp title={t('disclosure.stillOff')} />}
        <AppText color={colors.textSoft}>{t('disclosure.lead')}</AppText>
        <DisclosureFacts />
        <SettingsGuide step="disclosure" />
      </PageScroll>
    </StepFrame>
  );
}
