import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import AdvisorScreen from "../screens/advisor/AdvisorScreen";
import AssistantScreen from "../screens/assistant/AssistantScreen";
import HomeScreen from "../screens/home/HomeScreen";
import ResidencyScreen from "../screens/residency/ResidencyScreen";
import MoreMenuScreen from "../screens/settings/MoreMenuScreen";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Residency" component={ResidencyScreen} />
      <Tab.Screen name="Assistant" component={AssistantScreen} />
      <Tab.Screen name="Advisor" component={AdvisorScreen} />
      <Tab.Screen name="More" component={MoreMenuScreen} />
    </Tab.Navigator>
  );
}
