import type { ReactElement } from "react";
import { Platform, Pressable, type PressableProps } from "react-native";
import { cn } from "../cn";

export type TouchableProps = Omit<PressableProps, "onPress"> & { onPress: () => void };

/** What every control is built on: a thumb-sized target that answers the keyboard too. */
export function Touchable({
  role = "button",
  className,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  // In a browser, Space presses only buttons by itself, not switches or radios.
  const onKeyDown = (event: { key: string; preventDefault: () => void }): void => {
    if (event.key !== " " || props.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      className={cn("min-h-11 min-w-11", className)}
      onPress={() => onPress()}
      {...(Platform.OS === "web" && role !== "button" && { onKeyDown })}
      {...props}
    />
  );
}
