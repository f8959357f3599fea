import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { HasTabBarContext } from '@/components/screen';
import { MixIndexPreloader } from './mix-index-preloader';
import { TabBar, TABS } from './tab-bar';

export function TabsLayout(): ReactElement {
  return (
    <HasTabBarContext value>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map((tab) => (
          <Tabs.Screen key={tab.routeName} name={tab.routeName} />
        ))}
      </Tabs>
      <MixIndexPreloader />
    </HasTabBarContext>
  );
}
