import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { colors, radius } from '@/design/tokens';

import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';

/** Shows the app's initial until its icon arrives. */
export function AppIcon({ label, uri }: { label: string; uri?: string | null }): ReactElement {
  if (uri) return <Image aria-hidden source={{ uri }} fadeDuration={0} style={styles.icon} />;
  return (
    <View aria-hidden style={[layout.centered, styles.icon, styles.blank]}>
      <AppText variant="heading" color={colors.textOnTint} allowFontScaling={false}>
        {/[\p{L}\p{N}]/u.exec(label)?.[0].toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 44, height: 44, borderRadius: radius.tile },
  blank: { backgroundColor: colors.divider },
});
