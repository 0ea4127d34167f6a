import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/design/tokens';
import { formatNumber, t } from '@/i18n';

import { Icon, type IconName } from '../ui/Icon';
import { Pair } from '../ui/Pair';

interface Props {
  name: string;
  used: number;
  limit: number | null;
  icon?: IconName;
}

export function Meter({ name, used, limit, icon }: Props): ReactElement {
  const lead = icon && <Icon name={icon} color={colors.textSoft} />;
  if (limit === null) return <Pair lead={lead} name={name} value={formatNumber(used)} />;
  return (
    <View
      accessible
      role="group"
      aria-label={t('dashboard.meter', { name, used, limit })}
      style={styles.meter}
    >
      <Pair lead={lead} name={name} value={t('common.outOf', { used, limit })} />
      <View style={styles.track}>
        <LinearGradient
          colors={used >= limit ? [colors.red, colors.redText] : [colors.emerald, colors.teal]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[styles.bar, { width: `${Math.min(100, (100 * used) / limit)}%` }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.sm },
  track: { borderRadius: radius.pill, backgroundColor: colors.outline, overflow: 'hidden' },
  bar: { height: 8, borderRadius: radius.pill },
});
