import { type ComponentProps, type ReactElement, useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { Text } from "./text";

type StatusProps = Omit<ComponentProps<typeof Text>, "children"> & {
  text: string;
  /** Interrupts the screen reader, as an error should. */
  urgent?: boolean;
  /** Speaks changes only, not the text that it appears with. */
  quietAtFirst?: boolean;
};

/** Text that screen readers speak when it appears or changes. */
export function Status({ text, urgent, quietAtFirst, ...props }: StatusProps): ReactElement {
  const spoken = useRef(quietAtFirst ? text : undefined);
  useEffect(() => {
    // A browser does this by the role; phones have to be told.
    if (spoken.current !== text) AccessibilityInfo.announceForAccessibility(text);
    spoken.current = text;
  }, [text]);
  const role = urgent ? "alert" : "status";
  return (
    <Text role={Platform.OS === "web" ? role : undefined} {...props}>
      {text}
    </Text>
  );
}
