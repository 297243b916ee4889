import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { cn } from "../cn";
import type { IconName } from "../icons";
import { useColors } from "../theme/use-colors";
import { Icon } from "./icon";
import { Status } from "./status";

type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  icon?: IconName;
  error?: string;
  /** A button beside the field. */
  action?: ReactNode;
};

export function TextField({ label, icon, error, action, ...props }: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const colors = useColors();
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-start gap-2">
        <View
          className={cn(
            "min-h-12 grow basis-[55%] flex-row items-center rounded-lg border border-input bg-card",
            icon && "pl-3",
            focused && "border-ring web:ring-1 web:ring-ring",
            error && "border-destructive web:ring-destructive",
          )}
        >
          {icon && <Icon name={icon} size={18} />}
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            autoCapitalize="none"
            autoComplete="off"
            placeholderTextColor={colors["muted-foreground"]}
            className="min-h-11 min-w-0 flex-1 px-3 py-2.5 font-normal text-[1rem] text-foreground web:leading-normal web:outline-none web:[field-sizing:content]"
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            {...props}
          />
        </View>
        {action}
      </View>
      {error ? <Status urgent variant="caption" className="text-destructive" text={error} /> : null}
    </View>
  );
}
