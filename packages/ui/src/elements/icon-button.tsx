import type { ReactElement } from "react";
import { cn } from "../cn";
import type { IconName } from "../icons";
import type { ColorName } from "../theme/tokens";
import { Icon } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

type IconButtonProps = TouchableProps & {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  color?: ColorName;
  filled?: boolean;
};

export function IconButton({
  icon,
  label,
  color = "foreground",
  filled,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={cn(
        "h-11 w-11 items-center justify-center rounded-lg active:bg-secondary",
        props.disabled && "opacity-30",
        className,
      )}
      {...props}
    >
      <Icon name={icon} color={color} filled={filled} size={22} />
    </Touchable>
  );
}
