import { memo } from "react";
import { View } from "react-native";
import { ICONS, type IconName } from "../icons";
import type { ColorName } from "../theme/tokens";
import { useColors } from "../theme/use-colors";

type IconProps = { name: IconName; color?: ColorName; size?: number; filled?: boolean };

/** Always decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  color = "muted-foreground",
  size = 20,
  filled = false,
}: IconProps) {
  const Glyph = ICONS[name];
  const value = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={value} fill={filled ? value : "none"} />
    </View>
  );
});
