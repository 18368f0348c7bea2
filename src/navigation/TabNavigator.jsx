import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { areas } from './areas';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const tabs = Object.values(areas).flatMap(area => area.tab ?? []);

function renderTabBar(tabBarProps) {
  return <TabBar tabs={tabs} {...tabBarProps} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
