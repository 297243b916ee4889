import { Platform } from "react-native";

/** What every FlashList in the app shares. */
export const LIST_PROPS = {
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: Platform.OS === "web" ? "none" : "on-drag",
  automaticallyAdjustKeyboardInsets: true,
  // By default a row added at the top, such as an undone delete, would land out of view.
  maintainVisibleContentPosition: { disabled: true },
} as const;
