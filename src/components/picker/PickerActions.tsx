import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { colors } from '@/design/tokens';
import { t } from '@/i18n';
import type { PickerStore } from '@/stores/pickerDraft';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface Props {
  draft: PickerStore;
  onSaved: () => void;
}

export function PickerActions({ draft, onSaved }: Props): ReactElement {
  const count = useStore(draft, (state) => state.chosen.size);
  const wasRefused = useStore(draft, (state) => state.wasRefused);
  const isReady = useStore(draft, (state) => state.phase === 'ready');
  const save = async (): Promise<void> => {
    if (await draft.getState().save()) onSaved();
  };
  return (
    <>
      <AppText
        aria-live="polite"
        variant="strong"
        color={wasRefused ? colors.redText : colors.textSoft}
        centered
      >
        {wasRefused ? t('picker.noneChosen') : t('picker.count', { count })}
      </AppText>
      <Button label={t('common.save')} disabled={!isReady} onPress={save} />
    </>
  );
}
