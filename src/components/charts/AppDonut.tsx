import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { chartColors, radius } from '@/design/tokens';
import { t } from '@/i18n';

import { Pair } from '../ui/Pair';

const SIZE = 160;
const THICKNESS = 26;
const RADIUS = (SIZE - THICKNESS) / 2;
const AROUND = 2 * Math.PI * RADIUS;

interface Slice {
  name: string;
  swipes: number;
}

const sumOf = (slices: Slice[]): number => slices.reduce((sum, { swipes }) => sum + swipes, 0);
const colorAt = (index: number): string | undefined => chartColors[index % chartColors.length];

export function AppDonut({ slices }: { slices: Slice[] }): ReactElement {
  const total = sumOf(slices);
  const spoken = slices.map(({ name, swipes }) => `${name} ${swipes}`).join(', ');
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('trends.donutSpoken', { apps: spoken })}
        style={styles.donut}
      >
        <Svg width={SIZE} height={SIZE}>
          {slices.map(({ name, swipes }, index) => (
            <Circle
              key={name}
              testID="app-slice"
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={colorAt(index)}
              strokeWidth={THICKNESS}
              strokeDasharray={[(AROUND * swipes) / total, AROUND]}
              transform={`rotate(${(360 * sumOf(slices.slice(0, index))) / total - 90} ${SIZE / 2} ${SIZE / 2})`}
            />
          ))}
        </Svg>
      </View>
      {slices.map(({ name, swipes }, index) => (
        <Pair
          key={name}
          lead={<View style={[styles.swatch, { backgroundColor: colorAt(index) }]} />}
          name={name}
          value={t('trends.share', { swipes, percent: Math.round((100 * swipes) / total) })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  donut: { alignSelf: 'center' },
  swatch: { width: 12, height: 12, borderRadius: radius.pill },
});
