import type { ReactElement } from 'react';

import { colors } from '@/design/tokens';
import { t } from '@/i18n';

import type { LimitsForm } from './useLimitsForm';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface Props {
  form: LimitsForm;
  onSaved: () => void;
}

export function LimitsActions({ form, onSaved }: Props): ReactElement {
  const count = form.blocksNow.length;
  const save = async (): Promise<void> => {
    if (await form.save()) onSaved();
  };
  return (
    <>
      {(form.errors || count > 0) && (
        <AppText role="alert" variant="strong" color={colors.redText} centered>
          {form.errors ? t('limits.notSaved') : t('limits.blocksNow', { count })}
        </AppText>
      )}
      <Button
        look={count > 0 ? 'danger' : 'main'}
        label={t(count > 0 ? 'limits.saveAndBlock' : 'common.save')}
        onPress={save}
      />
    </>
  );
}
