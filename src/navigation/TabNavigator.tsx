import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { SavedScreen } from '../screens/SavedScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { WeekScreen } from '../screens/WeekScreen';
import type { TabParams } from './route.type';
import { renderScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen component={TodayScreen} name="Today" />
      <Tab.Screen component={WeekScreen} name="Week" />
      <Tab.Screen component={SavedScreen} name="Saved" />
      <Tab.Screen component={SettingsScreen} name="Settings" />
    </Tab.Navigator>
  );
}
