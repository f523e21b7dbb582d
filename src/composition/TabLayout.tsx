import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/shared/ui';
import { TEXT_STYLES, useColors } from '@/theme';

const TAB_BAR_HEIGHT = 54;

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Run', icon: 'run' },
  { name: 'intervals', title: 'Intervals', icon: 'timer-outline' },
  { name: 'history', title: 'History', icon: 'history' },
  { name: 'settings', title: 'Settings', icon: 'cog-outline' },
];

export function TabLayout(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textCaption,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_STYLES.axis,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.tabBar,
          borderTopColor: colors.divider,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={26} color={focused ? 'primary' : 'textCaption'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
