import { useState, type ReactElement } from 'react';

import { t } from '@/i18n';
import type { StorageProblem } from '@/services/storage/problems';
import { tracker } from '@/stores/tracking';

import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function StorageRemedy({ problem }: { problem: StorageProblem }): ReactElement {
  const [isAsking, setAsking] = useState(false);
  if (problem !== 'damaged') {
    return <Button look="secondary" label={t('common.retry')} onPress={() => tracker.refresh()} />;
  }
  return (
    <>
      <Button look="secondary" label={t('storage.afresh')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t('storage.afreshTitle')}
          body={t('storage.afreshBody')}
          confirmLabel={t('storage.afreshConfirm')}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            void tracker.startAfresh();
          }}
        />
      )}
    </>
  );
}
