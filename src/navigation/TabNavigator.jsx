import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AnalysisScreen } from '../screens/Analysis/AnalysisScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { RecordsScreen } from '../screens/Records/RecordsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Records" component={RecordsScreen} />
      <Tabs.Screen name="Analysis" component={AnalysisScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
