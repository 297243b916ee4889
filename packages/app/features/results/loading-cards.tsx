import { MAX_RECIPES } from "@finder/core";
import { Card, Skeleton } from "@finder/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

const SLOTS = Array.from({ length: MAX_RECIPES }, (_, slot) => slot);

export function LoadingCards(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3">
        {SLOTS.map((slot) => (
          <Card key={slot} className="gap-3 p-4">
            <View className="h-6 w-3/4 rounded-md bg-secondary" />
            <View className="h-4 w-2/5 rounded-md bg-secondary" />
            <View className="mt-4 h-4 w-1/2 rounded-md bg-secondary" />
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}
