import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Card } from "./card";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Touchable } from "./touchable";

type SwipeCardProps = {
  /** Lists reuse a row for another item, which must not inherit its swipe. */
  itemId: string;
  deleteLabel: string;
  onDelete: () => void;
  onPress: () => void;
  /** Controls of their own below the content. */
  footer?: ReactNode;
  children: ReactNode;
};

const DELETE_DISTANCE = 96;

const Underlay = (): ReactElement => (
  <View className="flex-1 items-end justify-center rounded-lg bg-destructive pr-6">
    <Icon name="trash" color="destructive-foreground" size={22} />
  </View>
);

/** A list card that a swipe deletes. Its button does the same for keyboards and screen readers. */
export function SwipeCard(props: SwipeCardProps): ReactElement {
  const { itemId, deleteLabel, onDelete, onPress, footer, children } = props;
  // The item being dragged. A mouse also clicks what it has just dragged.
  const dragged = useRef<string | undefined>(undefined);
  const swipeable = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => {
    if (dragged.current === undefined || dragged.current === itemId) return;
    dragged.current = undefined;
    swipeable.current?.reset();
  }, [itemId]);
  return (
    <View testID="list-card" className="px-4 pb-3">
      <Swipeable
        ref={swipeable}
        rightThreshold={DELETE_DISTANCE}
        overshootRight={false}
        renderRightActions={Underlay}
        onSwipeableOpenStartDrag={() => {
          dragged.current = itemId;
        }}
        onSwipeableClose={() => {
          dragged.current = undefined;
        }}
        onSwipeableOpen={onDelete}
      >
        <Card>
          <Touchable
            className="gap-1.5 py-3 pr-14 pl-4 active:bg-secondary"
            onPress={() => dragged.current || onPress()}
          >
            {children}
          </Touchable>
          <IconButton
            icon="trash"
            color="muted-foreground"
            label={deleteLabel}
            className="absolute top-1 right-1"
            onPress={onDelete}
          />
          {footer}
        </Card>
      </Swipeable>
    </View>
  );
}
