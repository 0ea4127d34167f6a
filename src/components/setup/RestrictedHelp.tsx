import type { ReactElement } from 'react';

import { t } from '@/i18n';
import { systemPages } from '@/stores/systemPages';

import { NumberedSteps } from './NumberedSteps';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Android greys out both switches for an app installed from a file. */
export function RestrictedHelp({ title }: { title: string }): ReactElement {
  return (
    <Notice title={title} body={t('permission.restricted')}>
      <NumberedSteps
        steps={[
          t('permission.restrictedTap'),
          t('permission.restrictedAllow'),
          t('permission.restrictedRetry'),
        ]}
      />
      <Button look="secondary" label={t('permission.appInfo')} onPress={systemPages.appInfo} />
    </Notice>
  );
}
