import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { cn } from "../cn";

const FAINT_SHADOW = { boxShadow: "0 1px 2px rgba(0, 0, 0, 0.05)" };

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={cn("overflow-hidden rounded-lg border border-border bg-card", className)}
      style={FAINT_SHADOW}
      {...props}
    />
  );
}
