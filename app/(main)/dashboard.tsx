import type { ReactElement } from 'react';

import { AttentionBanner } from '@/components/dashboard/AttentionBanner';
import { HeroCard } from '@/components/dashboard/HeroCard';
import { BlockedCard, OwnLimitsCard, WaitingCard } from '@/components/dashboard/StandingCards';
import { StreakCard } from '@/components/dashboard/StreakCard';
import { AppText } from '@/components/ui/AppText';
import { Page, PageScroll } from '@/components/ui/Page';
import { Reveal } from '@/components/ui/Reveal';
import { t } from '@/i18n';
import { useSnapshot } from '@/stores/tracking';

export default function Dashboard(): ReactElement {
  const snapshot = useSnapshot();
  return (
    <Page>
      <PageScroll>
        <AppText headingLevel={1} variant="display">
          {t('dashboard.title')}
        </AppText>
        <AttentionBanner />
        <Reveal order={0}>
          <HeroCard snapshot={snapshot} />
        </Reveal>
        <BlockedCard snapshot={snapshot} />
        <Reveal order={1}>
          <StreakCard snapshot={snapshot} />
        </Reveal>
        <OwnLimitsCard snapshot={snapshot} />
        <WaitingCard snapshot={snapshot} />
      </PageScroll>
    </Page>
  );
}
