import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { t } from '@/i18n';

import { Button } from '../ui/Button';
import { Page, PageScroll } from '../ui/Page';
import { Placard } from '../ui/Placard';

/** An uncaught render error would take the runtime down, and the tracker with it. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Page>
      <PageScroll>
        <Placard
          headingLevel={1}
          icon="alert-circle-outline"
          title={t('crash.title')}
          body={t('crash.body')}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </Placard>
      </PageScroll>
    </Page>
  );
}
