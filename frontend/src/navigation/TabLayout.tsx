import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, TABS } from './TabBar';

export function TabLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {TABS.map(tab => (
        <Tabs.Screen key={tab.routeName} name={tab.routeName} />
      ))}
    </Tabs>
  );
}
