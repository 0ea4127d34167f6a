import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/design/tokens';

/** The picture of a switch. The row around it takes the touch and the role. */
export function Toggle({ on }: { on: boolean }): ReactElement {
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
    alignItems: 'flex-start',
  },
  trackOn: { backgroundColor: colors.emerald, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.text },
});
