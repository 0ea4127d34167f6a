import { useState, type ReactElement } from 'react';

import { colors } from '@/design/tokens';
import { t } from '@/i18n';
import { tracker } from '@/stores/tracking';

import { MenuGroup } from './MenuGroup';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';

type Stage = 'idle' | 'asking' | 'askingAgain' | 'deleted' | 'notDeleted';

export function DeleteHistoryGroup(): ReactElement {
  const [stage, setStage] = useState<Stage>('idle');
  const close = (): void => setStage('idle');
  const erase = async (): Promise<void> => {
    close();
    setStage((await tracker.deleteHistory()) ? 'deleted' : 'notDeleted');
  };
  return (
    <>
      <MenuGroup
        title={t('settings.data')}
        items={[
          {
            icon: 'trash-outline',
            label: t('settings.delete'),
            labelColor: colors.redText,
            onPress: () => setStage('asking'),
          },
        ]}
      />
      {(stage === 'deleted' || stage === 'notDeleted') && (
        <AppText role="alert" color={stage === 'deleted' ? colors.emerald : colors.redText}>
          {t(`settings.${stage}`)}
        </AppText>
      )}
      {stage === 'asking' && (
        <ConfirmDialog
          title={t('settings.deleteTitle')}
          body={t('settings.deleteBody')}
          confirmLabel={t('settings.deleteNext')}
          onConfirm={() => setStage('askingAgain')}
          onCancel={close}
        />
      )}
      {stage === 'askingAgain' && (
        <ConfirmDialog
          cancelFirst
          title={t('settings.sureTitle')}
          body={t('settings.sureBody')}
          confirmLabel={t('settings.sureConfirm')}
          onConfirm={erase}
          onCancel={close}
        />
      )}
    </>
  );
}
