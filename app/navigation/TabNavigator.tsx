import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { Icon, type IconName } from "@/components/base/Icon";
import { TabBar } from "@/components/layout/TabBar";
import { useFormat } from "@/contexts/FormatContext";

import type { TabRoutes } from "./routes";
import { CampaignsScreen } from "../campaigns/CampaignsScreen";
import { DirectoryScreen } from "../directory/DirectoryScreen";
import { InstrumentsScreen } from "../instruments/InstrumentsScreen";
import { LiveScreen } from "../live/LiveScreen";
import { SettingsScreen } from "../settings/SettingsScreen";

const Tabs = createBottomTabNavigator<TabRoutes>();

function tab(title: string, icon: IconName) {
  const tabBarIcon = ({ focused }: { focused: boolean }) => (
    <Icon name={icon} size={22} ink={focused ? "onAccent" : "quietText"} />
  );
  return { title, tabBarIcon };
}

export function TabNavigator() {
  const { t } = useFormat();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Instruments"
        component={InstrumentsScreen}
        options={tab(t("tabs.instruments"), "bluetooth-connect")}
      />
      <Tabs.Screen name="Live" component={LiveScreen} options={tab(t("tabs.live"), "gauge")} />
      <Tabs.Screen
        name="Campaigns"
        component={CampaignsScreen}
        options={tab(t("tabs.campaigns"), "chart-line")}
      />
      <Tabs.Screen
        name="Directory"
        component={DirectoryScreen}
        options={tab(t("tabs.directory"), "account-box-outline")}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t("tabs.settings"), "cog-outline")}
      />
    </Tabs.Navigator>
  );
}
