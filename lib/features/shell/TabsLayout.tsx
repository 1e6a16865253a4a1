import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { RetainedRecords } from '@/lib/records/RetainedRecords';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { AppTabBar } from './AppTabBar';

/**
 * A hidden tab renders changed records once it is selected. `freezeOnBlur` would do the same, but
 * can leave the wrong tab on screen (react-native-screens issue 4518).
 */
function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactElement {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return <RetainedRecords isRetained={!isSelected}>{children}</RetainedRecords>;
}

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Tabs
      tabBar={(props) => <AppTabBar {...props} />}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'fade',
        sceneStyle: { backgroundColor: colors.background },
      }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
