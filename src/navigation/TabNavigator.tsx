import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import TabBar from '../components/TabBar';
import HistoryScreen from '../screens/HistoryScreen';
import HomeScreen from '../screens/HomeScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';

const TABS = [
  {name: 'Home', icon: 'house', component: HomeScreen},
  {name: 'History', icon: 'chart-simple', component: HistoryScreen},
  {name: 'Settings', icon: 'gear', component: SettingsScreen},
] as const;

const Tab = createBottomTabNavigator();

const renderTabBar = ({state, navigation, insets}: BottomTabBarProps) => (
  <TabBar
    tabs={TABS}
    selectedIndex={state.index}
    bottomInset={insets.bottom}
    onSelect={name => navigation.navigate(name)}
  />
);

const TabNavigator = (): ReactElement => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    {TABS.map(({name, component}) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
);

export default TabNavigator;
