import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useKeepActiveTradesCached } from "../api/trades";
import { useInterruptedDraft } from "../screens/composer/drafts/useInterruptedDraft";
import { DiscoverScreen } from "../screens/discover/DiscoverScreen";
import { MatchesScreen } from "../screens/matches/MatchesScreen";
import { OwnProfileScreen } from "../screens/profile/OwnProfileScreen";
import { TradesScreen } from "../screens/trades/TradesScreen";
import { CapsuleTabBar } from "./CapsuleTabBar";
import type { TabParamList } from "./routes";
import { ScreenBoundary } from "./ScreenBoundary";
import { useNotifications } from "./useNotifications";

const Tabs = createBottomTabNavigator<TabParamList>();

/** Stays mounted beneath every pushed screen, so it also hosts the session-wide effects. */
export function MainTabs(): ReactNode {
  useNotifications();
  useInterruptedDraft();
  useKeepActiveTradesCached();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      tabBar={(props) => <CapsuleTabBar {...props} />}
    >
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Matches" component={MatchesScreen} />
      <Tabs.Screen name="Trades" component={TradesScreen} />
      <Tabs.Screen name="Profile" component={OwnProfileScreen} />
    </Tabs.Navigator>
  );
}
