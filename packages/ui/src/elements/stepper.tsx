import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "./icon-button";
import { Status } from "./status";

type StepperProps = {
  value: number;
  min: number;
  max: number;
  lessLabel: string;
  moreLabel: string;
  onChange: (value: number) => void;
};

export function Stepper({
  value,
  min,
  max,
  lessLabel,
  moreLabel,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-lg bg-secondary">
      <IconButton
        icon="minus"
        label={lessLabel}
        className="active:opacity-50"
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Status quietAtFirst className="min-w-7 text-center font-semibold" text={String(value)} />
      <IconButton
        icon="plus"
        label={moreLabel}
        className="active:opacity-50"
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
