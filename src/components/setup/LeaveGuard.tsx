import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { t } from '@/i18n';

import { ConfirmDialog } from '../ui/ConfirmDialog';

/** Asks before going back would throw unsaved changes away. */
export function LeaveGuard({ hasChanges }: { hasChanges: () => boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [leave, setLeave] = useState<(() => void) | null>(null);
  const wouldLoseChanges = useEffectEvent(hasChanges);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!navigation.isFocused() || !wouldLoseChanges()) return;
        event.preventDefault();
        setLeave(() => () => navigation.dispatch(event.data.action));
      }),
    [navigation],
  );

  return (
    leave && (
      <ConfirmDialog
        title={t('unsaved.title')}
        body={t('unsaved.body')}
        confirmLabel={t('unsaved.leave')}
        cancelLabel={t('unsaved.stay')}
        onConfirm={leave}
        onCancel={() => setLeave(null)}
      />
    )
  );
}
