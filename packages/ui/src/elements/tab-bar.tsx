import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { cn } from "../cn";
import type { IconName } from "../icons";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Tab = { label: string; icon: IconName; selected: boolean; onPress: () => void };

/** As in the system's own tab bars, labels keep their size; iOS enlarges one on a long press. */
export function TabBar({ tabs }: { tabs: Tab[] }): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row border-border border-t bg-card"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}
    >
      {tabs.map(({ label, icon, selected, onPress }) => (
        <Touchable
          key={icon}
          role="tab"
          aria-selected={selected}
          accessibilityShowsLargeContentViewer
          accessibilityLargeContentTitle={label}
          className="flex-1 items-center gap-0.5 py-1.5 active:opacity-60"
          onPress={onPress}
        >
          <View className={cn("rounded-full px-4 py-1", selected && "bg-accent")}>
            <Icon
              name={icon}
              color={selected ? "accent-foreground" : "muted-foreground"}
              size={22}
            />
          </View>
          <Text
            allowFontScaling={false}
            className={cn(
              "font-medium text-[11px] leading-[14px]",
              selected ? "text-accent-foreground" : "text-muted-foreground",
            )}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
