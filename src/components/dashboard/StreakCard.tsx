import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/design/tokens';
import { t } from '@/i18n';
import type { Snapshot } from '@/services/rules/snapshot';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';

export function StreakCard({ snapshot: { streak, today } }: { snapshot: Snapshot }): ReactElement {
  return (
    <Card>
      <View style={layout.row}>
        <Run icon="flame" name={t('dashboard.streak')} days={streak.current} />
        <Run icon="trophy" name={t('dashboard.best')} days={streak.best} />
      </View>
      {today.trackingOff && !today.blocks.overLimit && (
        <AppText variant="small" color={colors.textSoft} centered>
          {t('dashboard.frozen')}
        </AppText>
      )}
    </Card>
  );
}

function Run({ icon, name, days }: { icon: IconName; name: string; days: number }): ReactElement {
  const length = t('units.days', { count: days });
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${length}`}
      style={[layout.fill, layout.centered]}
    >
      <Icon name={icon} color={days > 0 ? colors.orange : colors.control} size={22} />
      <AppText variant="title" centered>
        {length}
      </AppText>
      <AppText variant="small" color={colors.textSoft} centered>
        {name}
      </AppText>
    </View>
  );
}
