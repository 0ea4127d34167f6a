import { Redirect } from 'expo-router';
import Tabs from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { colors, typeScale } from '@/design/tokens';
import { t } from '@/i18n';
import { useSnapshotValue } from '@/stores/tracking';

const TAB_BAR_HEIGHT = 64;
const TABS = [
  ['dashboard', 'home'],
  ['trends', 'stats-chart'],
  ['settings', 'settings'],
] as const;

export default function TabLayout(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isSetUp = useSnapshotValue(({ status }) => status.onboardingDone);
  if (!isSetUp) return <Redirect href="/" />;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSoft,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typeScale.tab, fontWeight: 'normal' },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          paddingTop: 4,
          backgroundColor: colors.page,
          borderTopColor: colors.divider,
        },
      }}
    >
      {TABS.map(([name, icon]) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ color, focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={color} size={24} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
