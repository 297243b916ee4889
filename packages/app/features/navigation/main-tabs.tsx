import { TabBar } from "@finder/ui";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const TABS = [
  { route: "index", label: "tabs.cook", icon: "cooking-pot" },
  { route: "favorites", label: "tabs.favorites", icon: "heart" },
  { route: "history", label: "tabs.history", icon: "history" },
  { route: "settings", label: "tabs.settings", icon: "settings" },
] as const;

function MainTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const tabs = TABS.map(({ route, label, icon }) => ({
    icon,
    label: t(label),
    selected: state.routes[state.index]?.name === route,
    onPress: () => navigation.navigate(route),
  }));
  return <TabBar tabs={tabs} />;
}

export function MainTabs(): ReactElement {
  return (
    <Tabs
      // Takes the other tabs out of a browser's tab order too.
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
