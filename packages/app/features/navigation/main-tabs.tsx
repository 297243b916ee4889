import { cn, TabBar } from "@finder/ui";
import { useIsFocused } from "expo-router";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Covered, useText } from "../../translations/use-text";

const TABS = [
  { route: "index", label: "tabs.cook", icon: "cooking-pot" },
  { route: "favorites", label: "tabs.favorites", icon: "heart" },
  { route: "history", label: "tabs.history", icon: "history" },
  { route: "settings", label: "tabs.settings", icon: "settings" },
] as const;

function MainTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const t = useText();
  const tabs = TABS.map(({ route, label, icon }) => ({
    icon,
    label: t(label),
    selected: state.routes[state.index]?.name === route,
    onPress: () => navigation.navigate(route),
  }));
  return <TabBar tabs={tabs} />;
}

/** A browser stacks the tabs, so the Tab key would wander into the ones behind. */
function TabScene({ children }: { children: ReactElement }): ReactElement {
  const isBehind = !useIsFocused();
  return (
    <View className={cn("flex-1", isBehind && "web:invisible")}>
      <Covered when={isBehind}>{children}</Covered>
    </View>
  );
}

export function MainTabs(): ReactElement {
  return (
    <Tabs
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <Covered>
          <MainTabBar {...props} />
        </Covered>
      )}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
