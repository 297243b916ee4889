import { Children, isValidElement, memo, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Card } from "./card";

const Rows = memo(function Rows({ children }: { children: ReactNode }) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <View key={row.key} className={index > 0 ? "border-t border-border" : undefined}>
        {row}
      </View>
    ));
});

/** A card whose children are rows, with a line between them. */
export function RowGroup({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card {...props}>
      <Rows>{children}</Rows>
    </Card>
  );
}
