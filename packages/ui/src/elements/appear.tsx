import { type ReactElement, type ReactNode, useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

type AppearProps = { position: number; children: ReactNode };

/** Lets a list's item rise into place, later ones from further down. It can be read at once. */
export function Appear({ position, children }: AppearProps): ReactElement {
  const offset = useSharedValue(8 * (position + 1));
  useEffect(() => offset.set(withTiming(0, { duration: 200 })), [offset]);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }), [offset]);
  return <Animated.View style={rise}>{children}</Animated.View>;
}
