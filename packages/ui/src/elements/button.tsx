import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { cn } from "../cn";
import type { IconName } from "../icons";
import type { ColorName } from "../theme/tokens";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const buttonClasses = cva(
  "min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-lg px-4 py-2",
  {
    variants: {
      variant: {
        primary: "bg-primary active:opacity-80",
        destructive: "bg-destructive active:opacity-80",
        outline: "border border-input bg-card active:bg-secondary",
        ghost: "min-h-11 px-3 active:bg-secondary",
        disabled: "bg-secondary",
      },
    },
  },
);

const CONTENT = {
  primary: ["primary-foreground", "text-primary-foreground"],
  destructive: ["destructive-foreground", "text-destructive-foreground"],
  outline: ["foreground", "text-foreground"],
  ghost: ["primary", "text-primary"],
  disabled: ["muted-foreground", "text-muted-foreground"],
} satisfies Record<string, [ColorName, string]>;

type ButtonProps = TouchableProps & {
  label: string;
  icon?: IconName;
  small?: boolean;
  variant?: Exclude<keyof typeof CONTENT, "disabled">;
};

export function Button({
  label,
  icon,
  small,
  variant = "primary",
  className,
  ...props
}: ButtonProps): ReactElement {
  const look = props.disabled ? "disabled" : variant;
  const [iconColor, textClass] = CONTENT[look];
  return (
    <Touchable className={cn(buttonClasses({ variant: look }), className)} {...props}>
      {icon && <Icon name={icon} color={iconColor} size={18} />}
      <Text className={cn("text-center font-semibold", small && "text-sm", textClass)}>
        {label}
      </Text>
    </Touchable>
  );
}
