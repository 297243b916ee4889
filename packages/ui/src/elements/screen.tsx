import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "../theme/use-colors";
import { Text } from "./text";

type ScreenProps = {
  /** Whether a tab bar below already keeps clear of the home bar. */
  inTabs?: boolean;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({ inTabs, footer, children }: ScreenProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors().background;
  const clear = { marginTop: top, marginLeft: left, marginRight: right };
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor }}>
      <View className="flex-1" style={{ ...clear, marginBottom: inTabs ? 0 : bottom }}>
        {children}
        {footer ? <View className="gap-2 border-border border-t px-4 py-3">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling content. It can be focused, so that arrow keys scroll plain text too. */
export function ScreenBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-5 p-4"
    >
      {children}
    </ScrollView>
  );
}

type ScreenTitleProps = { title: string; language?: string; action?: ReactNode };

export function ScreenTitle({ title, language, action }: ScreenTitleProps): ReactElement {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <Text variant="title" level={1} language={language}>
        {title}
      </Text>
      {action}
    </View>
  );
}
