import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  type RefObject,
  use,
  useCallback,
  useId,
  useRef,
} from "react";
import { Modal, Pressable, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { afterPaint } from "../after-paint";
import { Button } from "./button";
import { Text } from "./text";

type SheetProps = {
  title: string;
  closeLabel: string;
  /** Fills the screen, for content that brings its own scrolling list. */
  tall?: boolean;
  /** Called once the sheet has slid away; the owner then stops rendering it. */
  onClosed: () => void;
  children: (close: () => void) => ReactNode;
};

const TOP_GAP = 32;
const FULL_HEIGHT = ["100%"];
const SLIDE = { duration: 220 };

// The library's own parts carry English labels for screen readers.
const Handle = (): ReactElement => (
  <View className="items-center rounded-t-2xl bg-card pt-2 pb-1">
    <View className="h-1 w-10 rounded-full bg-border" />
  </View>
);

// The frame is costly to render, so the content goes around it and changes on its own.
const ContentContext = createContext<ReactNode>(null);
const Content = (): ReactNode => use(ContentContext);

type FrameProps = Pick<SheetProps, "tall" | "onClosed"> & { sheet: RefObject<BottomSheet | null> };

function Panel({ sheet, tall, onClosed }: FrameProps): ReactElement {
  const topInset = useSafeAreaInsets().top + TOP_GAP;
  const { height } = useWindowDimensions();
  return (
    <GestureHandlerRootView>
      <View className="flex-1 items-center bg-black/50 web:overflow-clip">
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute top-0 right-0 bottom-0 left-0"
          onPress={() => sheet.current?.close()}
        />
        <View className="w-full max-w-column flex-1" pointerEvents="box-none">
          <BottomSheet
            ref={sheet}
            // Otherwise its container can scroll, and a browser does so to reach a focused control.
            detached
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableOverDrag={false}
            enableDynamicSizing={!tall}
            enableContentPanningGesture={!tall}
            snapPoints={tall ? FULL_HEIGHT : undefined}
            topInset={topInset}
            maxDynamicContentSize={height - topInset}
            animationConfigs={SLIDE}
            handleComponent={Handle}
            backgroundComponent={null}
            onClose={onClosed}
          >
            {tall ? (
              <Content />
            ) : (
              <BottomSheetScrollView>
                <Content />
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </View>
      </View>
    </GestureHandlerRootView>
  );
}

const Frame = memo(function Frame({ titleId, ...panel }: FrameProps & { titleId: string }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-labelledby={titleId}
      onRequestClose={panel.onClosed}
    >
      <Panel {...panel} />
    </Modal>
  );
});

/** A bottom sheet inside a modal, which traps focus and answers Escape and Android's Back. */
export function Sheet({ title, closeLabel, tall, onClosed, children }: SheetProps): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const titleId = useId();
  const { bottom } = useSafeAreaInsets();
  // The choice is seen before the sheet leaves.
  const close = useCallback(() => afterPaint(() => sheet.current?.close()), []);
  const content = (
    <View className="grow bg-card" style={{ paddingBottom: bottom + (tall ? 0 : 12) }}>
      <View className="flex-row flex-wrap items-center justify-between pr-1 pb-1 pl-4">
        <Text id={titleId} variant="heading" level={2}>
          {title}
        </Text>
        <Button variant="ghost" label={closeLabel} onPress={close} />
      </View>
      {children(close)}
    </View>
  );
  return (
    <ContentContext value={content}>
      <Frame sheet={sheet} titleId={titleId} tall={tall} onClosed={onClosed} />
    </ContentContext>
  );
}
