import { useColors } from "@finder/ui";
import { Stack } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { onboardedAtom } from "../../atoms/preferences";

/** Onboarding, or everything else. Screens draw their own headers, which wrap with large text. */
export function RootStack(): ReactElement {
  const onboarded = useAtomValue(onboardedAtom);
  const contentStyle = { backgroundColor: useColors().background };
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle }}>
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="results/[id]" />
        <Stack.Screen name="recipe/[id]" />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
