import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDate, t } from '@/i18n';
import { addDays } from '@/services/rules/calendar';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { layout } from '../ui/layout';

interface Props {
  monday: string;
  weeksBack: number;
  onChange: (weeksBack: number) => void;
}

export function WeekStepper({ monday, weeksBack, onChange }: Props): ReactElement {
  const from = formatDate(monday, 'dayMonth');
  const to = formatDate(addDays(monday, 6), 'dayMonth');
  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-back"
        label={t('trends.previous')}
        onPress={() => onChange(weeksBack + 1)}
      />
      <AppText aria-live="polite" variant="heading" centered style={layout.fill}>
        {weeksBack === 0 ? t('trends.thisWeek') : t('trends.range', { from, to })}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t('trends.next')}
        disabled={weeksBack === 0}
        onPress={() => onChange(weeksBack - 1)}
      />
    </View>
  );
}
