import { BottomTabBar, Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../ui/icon';
import { SPACE, TYPE } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { ResumeBar } from '../workout/resume-bar';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { route: 'index', title: 'Today', icon: 'sunny' },
  { route: 'workouts', title: 'Workouts', icon: 'barbell' },
  { route: 'progress', title: 'Progress', icon: 'stats-chart' },
  { route: 'body', title: 'Body', icon: 'body' },
  { route: 'coach', title: 'Coach', icon: 'people' },
] as const;

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <ResumeBar />
      <BottomTabBar {...props} />
    </>
  );
}

export function TabsLayout(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      tabBar={renderTabBar}
      screenOptions={{
        headerShadowVisible: false,
        headerTitleAlign: 'left',
        headerTitleStyle: TYPE.title,
        headerRightContainerStyle: { paddingRight: SPACE.small },
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: { backgroundColor: colors.surface, height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ route, title, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title,
            tabBarLabel: title,
            tabBarAccessibilityLabel: `${title} tab`,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'accent' : 'textMuted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
