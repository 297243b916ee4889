import "../global.css";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { CrashScreen, Provider, RootStack } from "@finder/app";
import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";

export const unstable_settings = { anchor: "(tabs)", screenErrorBoundary: CrashScreen };

void preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const [loaded, error] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold });
  // Without its font the app still works in the system's.
  const ready = loaded || error !== null;
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  if (!ready) return null;
  return (
    <Provider>
      <RootStack />
    </Provider>
  );
}
