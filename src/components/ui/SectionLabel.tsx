import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, space } from '@/design/tokens';

import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText headingLevel={2} variant="label" color={colors.textSoft} style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: space.sm, textTransform: 'uppercase' } });
