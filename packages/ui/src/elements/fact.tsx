import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../cn";
import type { IconName } from "../icons";
import { Icon } from "./icon";
import { Text } from "./text";

const TONES = {
  "muted-foreground": "text-muted-foreground",
  "accent-foreground": "font-medium text-accent-foreground",
  destructive: "font-medium text-destructive",
} as const;

type FactProps = { icon: IconName; tone?: keyof typeof TONES; children: ReactNode };

/** A short line of text after a small icon. */
export function Fact({ icon, tone = "muted-foreground", children }: FactProps): ReactElement {
  return (
    <View className="max-w-full flex-row gap-1.5">
      <View className="h-[1.25rem] justify-center">
        <Icon name={icon} color={tone} size={16} />
      </View>
      <Text className={cn("text-sm", TONES[tone])}>{children}</Text>
    </View>
  );
}
