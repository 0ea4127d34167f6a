import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radius, space, TOUCH_TARGET, typeScale } from '@/design/tokens';
import { t } from '@/i18n';
import type { InputError } from '@/services/rules/limitInput';
import type { Range } from '@/services/rules/limits';

import { AppText } from '../ui/AppText';

interface Props {
  label: string;
  range: Range;
  value: string;
  onChange: (text: string) => void;
  placeholder?: string;
  error?: InputError;
  /** Shown in place of the range. */
  note?: string;
}

export function LimitField({ label, range, error, note, onChange, ...input }: Props): ReactElement {
  const hint = error
    ? t(`limits.${error}`, { ...range })
    : (note ?? t('limits.range', { ...range }));
  const plainColor = note ? colors.orange : colors.textSoft;
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <AppText variant="strong" numberOfLines={2}>
        {label}
      </AppText>
      <TextInput
        {...input}
        aria-label={label}
        accessibilityHint={hint}
        inputMode="numeric"
        onChangeText={onChange}
        placeholderTextColor={colors.textSoft}
        style={[styles.input, error && styles.invalid]}
      />
      <AppText aria-live="polite" variant="small" color={error ? colors.redText : plainColor}>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    ...typeScale.lead,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    color: colors.text,
    backgroundColor: colors.page,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radius.tile,
  },
  invalid: { borderColor: colors.redText },
});
