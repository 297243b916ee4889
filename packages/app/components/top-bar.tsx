import { IconButton } from "@finder/ui";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../translations/use-text";
import { goBack } from "./navigation";

/** Back, and a screen's actions. */
export function TopBar({ children }: { children?: ReactNode }): ReactElement {
  const t = useText();
  return (
    <View className="flex-row items-center justify-between px-1 pt-1">
      <IconButton icon="arrow-left" label={t("common.back")} onPress={goBack} />
      <View className="shrink flex-row flex-wrap justify-end pr-1">{children}</View>
    </View>
  );
}
