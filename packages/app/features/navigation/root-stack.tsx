import { useColors } from "@finder/ui";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useColorScheme } from "react-native";
import { onboardedAtom } from "../../atoms/preferences";

/** Onboarding, or everything else. Screens draw their own headers, which wrap with large text. */
export function RootStack(): ReactElement {
  const onboarded = useAtomValue(onboardedAtom);
  const { background } = useColors();
  const base = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background } }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={onboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="results/[id]" />
          <Stack.Screen name="recipe/[id]" />
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
