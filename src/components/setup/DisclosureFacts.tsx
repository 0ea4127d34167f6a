import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/design/tokens';
import { t } from '@/i18n';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { layout } from '../ui/layout';

const FACTS = [
  ['reads', 'swap-vertical'],
  ['never', 'eye-off-outline'],
  ['keeps', 'lock-closed-outline'],
] as const;

export function DisclosureFacts(): ReactElement {
  return (
    <Card>
      {FACTS.map(([fact, icon]) => (
        <View key={fact} style={[layout.row, styles.fact]}>
          <IconTile name={icon} color={colors.emerald} />
          <View style={layout.fill}>
            <AppText headingLevel={2} variant="strong">
              {t(`disclosure.${fact}Title`)}
            </AppText>
            <AppText color={colors.textSoft}>{t(`disclosure.${fact}`)}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { alignItems: 'flex-start' } });
