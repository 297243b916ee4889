import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

type SectionProps = { title: string; children: ReactNode };

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View className="gap-3">
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
