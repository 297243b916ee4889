import { Button, EmptyState, ScreenBody } from "@finder/ui";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { openCook } from "../../components/navigation";
import { useText } from "../../translations/use-text";

/** Stands in for a screen that threw while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const t = useText();
  const leave = (): void => {
    openCook();
    void retry();
  };
  return (
    <View className="flex-1 bg-background">
      <ScreenBody>
        <EmptyState
          failed
          icon="circle-alert"
          title={t("fallback.crashTitle")}
          body={t("fallback.crashBody")}
        >
          <Button label={t("common.toCook")} onPress={leave} />
        </EmptyState>
      </ScreenBody>
    </View>
  );
}
