import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../cn";
import type { IconName } from "../icons";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const ROW = "min-h-14 flex-row items-center gap-3 px-4 py-1.5";
const PRESSABLE_ROW = `${ROW} active:bg-secondary`;

type RowProps = { icon?: IconName; label: string; children?: ReactNode };

/** The value stands beside the label, and drops below it when text is large. */
function Labelled({ icon, label, children }: RowProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} color="primary" />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{label}</Text>
        {children}
      </View>
    </>
  );
}

/** A label and a control of its own. */
export function Row(props: RowProps): ReactElement {
  return (
    <View className={ROW}>
      <Labelled {...props} />
    </View>
  );
}

type SelectRowProps = { icon: IconName; label: string; value: string; onPress: () => void };

/** Shows a value and opens its picker. */
export function SelectRow({ icon, label, value, onPress }: SelectRowProps): ReactElement {
  return (
    <Touchable className={PRESSABLE_ROW} onPress={onPress}>
      <Labelled icon={icon} label={label}>
        <Text className="text-muted-foreground">{value}</Text>
      </Labelled>
      <Icon name="chevron-right" size={18} />
    </Touchable>
  );
}

type SwitchRowProps = {
  label: string;
  hint?: string;
  checked: boolean;
  locked?: boolean;
  onChange: (checked: boolean) => void;
};

/** The whole row is the switch, so that its target is large and has one name. */
export function SwitchRow({
  label,
  hint,
  checked,
  locked,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={checked}
      disabled={locked}
      className={cn(PRESSABLE_ROW, "py-3")}
      onPress={() => onChange(!checked)}
    >
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View
        className={cn(
          "h-7 w-12 justify-center rounded-full border-2",
          checked ? "items-end border-primary bg-primary" : "border-input bg-secondary",
          locked && "opacity-40",
        )}
      >
        <View
          className={cn(
            "rounded-full",
            checked ? "h-6 w-6 bg-primary-foreground" : "ml-1 h-4 w-4 bg-input",
          )}
        />
      </View>
    </Touchable>
  );
}

type RadioRowProps = {
  label: string;
  /** An emoji before the label, hidden from screen readers. */
  emblem?: string;
  language?: string;
  checked: boolean;
  onPress: () => void;
};

export function RadioRow({
  label,
  emblem,
  language,
  checked,
  onPress,
}: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      className={cn(PRESSABLE_ROW, "min-h-12", checked && "bg-accent")}
      onPress={onPress}
    >
      {emblem ? (
        <Text aria-hidden allowFontScaling={false} className="shrink-0 text-[20px] leading-[28px]">
          {emblem}
        </Text>
      ) : null}
      <Text
        language={language}
        className={cn("flex-1", checked && "font-semibold text-accent-foreground")}
      >
        {label}
      </Text>
      {checked && <Icon name="check" color="accent-foreground" />}
    </Touchable>
  );
}
