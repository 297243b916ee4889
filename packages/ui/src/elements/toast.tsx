import type { ReactElement } from "react";
import { View } from "react-native";
import { FadeInDown, FadeOut } from "react-native-reanimated";
import { Toaster, toast } from "sonner-native";
import { Status } from "./status";
import { Text } from "./text";
import { Touchable } from "./touchable";

const ABOVE_TAB_BAR = 76;
// The library's own animations do not run in a browser.
const ANIMATION = { enter: FadeInDown.duration(180), exit: FadeOut.duration(120) };

export const ToastHost = (): ReactElement => (
  <Toaster
    position="bottom-center"
    offset={ABOVE_TAB_BAR}
    swipeToDismissDirection="left"
    animation={ANIMATION}
  />
);

/** Takes an element, not a text, so that a toast on screen can re-render in another language. */
export function showToast(id: string, content: ReactElement, duration: number): void {
  toast.custom(content, { id, duration });
}

/** Hides one toast, or all of them. */
export function hideToast(id?: string): void {
  toast.dismiss(id);
}

type ToastProps = { text: string; action?: { label: string; onPress: () => void } };

export function Toast({ text, action }: ToastProps): ReactElement {
  return (
    <View className="mx-4 min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3 rounded-lg bg-foreground px-4">
      <Status className="py-3 text-background text-sm" text={text} />
      {action && (
        <Touchable className="justify-center active:opacity-60" onPress={action.onPress}>
          <Text className="font-semibold text-background text-sm underline">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}
