import type { ReactElement } from "react";
import { Modal, ScrollView, View } from "react-native";
import { Button } from "./button";
import { Card } from "./card";
import { Text } from "./text";

type ConfirmDialogProps = {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
};

/** Asks before something is destroyed. React Native's `Alert` does nothing in a browser. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, body, confirmLabel, cancelLabel, onConfirm, onClose } = props;
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View className="flex-1 items-center justify-center bg-black/50 px-4 py-16">
        <Card className="max-h-full w-full max-w-dialog">
          <ScrollView contentContainerClassName="gap-2 p-5">
            <Text variant="heading" level={2}>
              {title}
            </Text>
            <Text className="text-muted-foreground">{body}</Text>
            <View className="flex-row flex-wrap gap-2 pt-3">
              <Button variant="outline" className="grow" label={cancelLabel} onPress={onClose} />
              <Button
                variant="destructive"
                className="grow"
                label={confirmLabel}
                onPress={confirm}
              />
            </View>
          </ScrollView>
        </Card>
      </View>
    </Modal>
  );
}
