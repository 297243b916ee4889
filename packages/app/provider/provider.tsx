import { ToastHost } from "@finder/ui";
import { StatusBar } from "expo-status-bar";
import { Provider as StoreProvider, useSetAtom } from "jotai";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { trackAtom } from "../atoms/analytics";
import { type AppStore, createAppStore } from "../atoms/services";
import { deviceServices } from "../platform/device-services";
import { TextProvider } from "../translations/use-text";
import { followLocale } from "./follow-locale";
import { useWarmLexicon } from "./use-warm-lexicon";

function launch(): AppStore {
  const store = createAppStore(deviceServices());
  followLocale(store);
  return store;
}

function Background(): null {
  const track = useSetAtom(trackAtom);
  useEffect(() => track("app_opened"), [track]);
  useWarmLexicon();
  return null;
}

export function Provider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(launch);
  return (
    <StoreProvider store={store}>
      <GestureHandlerRootView>
        <View className="flex-1 items-center bg-background">
          <View role="main" className="w-full max-w-column flex-1 border-border md:border-x">
            <TextProvider>
              {children}
              <ToastHost />
            </TextProvider>
          </View>
        </View>
      </GestureHandlerRootView>
      <StatusBar style="auto" />
      <Background />
    </StoreProvider>
  );
}
