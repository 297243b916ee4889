import { Children, isValidElement, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { Card } from "./card";

/** A card whose children are rows, with a line between them. */
export function RowGroup({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={index > 0 ? "border-t border-border" : undefined}>
            {row}
          </View>
        ))}
    </Card>
  );
}
