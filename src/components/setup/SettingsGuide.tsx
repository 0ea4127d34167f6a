import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAIN_SHAPES } from '@/design/brain';
import { colors, radius, space } from '@/design/tokens';
import { t } from '@/i18n';

import { NumberedSteps } from './NumberedSteps';
import { BrainDrawing } from '../brain/BrainDrawing';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { SectionLabel } from '../ui/SectionLabel';
import { Toggle } from '../ui/Toggle';

/** What to tap in system settings, shown before the user leaves for them. */
export function SettingsGuide({ step }: { step: 'disclosure' | 'overlay' }): ReactElement {
  const list = t(`${step}.listTitle`);
  return (
    <>
      <SectionLabel>{t('permission.stepsTitle')}</SectionLabel>
      <NumberedSteps
        steps={[t(`${step}.stepOpen`), t(`${step}.stepFind`), t('permission.stepSwitch')]}
      />
      <Card
        accessible
        role="img"
        aria-label={t('permission.drawing', { list })}
        style={styles.list}
      >
        <AppText variant="strong" style={styles.row}>
          {list}
        </AppText>
        <OtherRow />
        <View style={[layout.row, styles.row, styles.ours]}>
          <View style={styles.icon}>
            <BrainDrawing shapes={BRAIN_SHAPES} color={colors.emerald} />
          </View>
          <AppText variant="strong" style={layout.fill}>
            {t('appName')}
          </AppText>
          <Toggle on />
        </View>
        <OtherRow />
      </Card>
    </>
  );
}

function OtherRow(): ReactElement {
  return (
    <View style={[layout.row, styles.row]}>
      <View style={[styles.icon, styles.blank]} />
      <View style={[styles.name, styles.blank]} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, padding: space.sm },
  row: { padding: space.sm },
  ours: { backgroundColor: colors.emeraldTint, borderRadius: radius.tile },
  icon: { width: 32, height: 32 },
  name: { width: '45%', height: 10 },
  blank: { backgroundColor: colors.divider, borderRadius: radius.tile },
});
