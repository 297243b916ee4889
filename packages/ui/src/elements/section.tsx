import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

type SectionProps = { title: string; hint?: string; children: ReactNode };

export function Section({ title, hint, children }: SectionProps): ReactElement {
  return (
    <View className="gap-3">
      <View>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {children}
    </View>
  );
}
