import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/tab-bar';
import { useTheme } from '@/theme/theme-provider';

export default function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.screenBackground },
      }}
    />
  );
}
