import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { cn } from "../cn";
import type { IconName } from "../icons";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

type ChipProps = TouchableProps & {
  label: string;
  icon?: IconName;
  /** A chosen value, which a tap removes. Otherwise the chip is an offer. */
  removable?: boolean;
  /** Without its box, for a header. */
  quiet?: boolean;
};

export function Chip({ label, icon, removable, quiet, ...props }: ChipProps): ReactElement {
  return (
    <Touchable
      className={cn(
        "max-w-full flex-row items-center gap-1.5 rounded-lg border px-3 py-1 active:opacity-60",
        removable ? "border-accent bg-accent" : "border-border bg-card",
        quiet && "border-0 bg-transparent px-2",
      )}
      {...props}
    >
      {icon && <Icon name={icon} color="primary" size={16} />}
      <Text className={cn("font-medium text-sm", removable && "text-accent-foreground")}>
        {label}
      </Text>
      {removable && <Icon name="x" color="accent-foreground" size={16} />}
    </Touchable>
  );
}

export function ChipGroup({ className, ...props }: ViewProps): ReactElement {
  return <View className={cn("flex-row flex-wrap gap-2", className)} {...props} />;
}
