import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/design/tokens';

import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';

export function NumberedSteps({ steps }: { steps: string[] }): ReactElement {
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={layout.row}>
          <View style={[layout.centered, styles.number]}>
            <AppText variant="label">{index + 1}</AppText>
          </View>
          <AppText style={layout.fill}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  number: {
    minWidth: 26,
    minHeight: 26,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
});
