import { Icon, Status } from "@finder/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useText } from "../../translations/use-text";

export function OfflineNotice(): ReactElement {
  const t = useText();
  return (
    <View className="flex-row items-center gap-3 rounded-lg bg-secondary p-3">
      <Icon name="wifi-off" color="foreground" />
      <Status urgent className="flex-1 text-sm" text={t("errors.offline.title")} />
    </View>
  );
}
