import type { ReactElement } from "react";
import { View } from "react-native";
import { cn } from "../cn";
import { Text } from "./text";
import { Touchable } from "./touchable";

type SegmentedProps<T> = {
  label: string;
  options: { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
};

export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<T>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-lg bg-secondary p-0.5"
    >
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            className={cn(
              "max-w-full grow items-center justify-center rounded-md px-2 active:opacity-70",
              checked && "bg-card",
            )}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="caption"
              className={cn("text-center font-semibold", checked && "text-primary")}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
