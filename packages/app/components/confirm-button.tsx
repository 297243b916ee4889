import { Button, ConfirmDialog } from "@finder/ui";
import { type ComponentProps, type ReactElement, useState } from "react";
import { useText } from "../translations/use-text";

type ConfirmButtonProps = Omit<ComponentProps<typeof Button>, "onPress"> & {
  dialog: Omit<ComponentProps<typeof ConfirmDialog>, "cancelLabel" | "onClose">;
};

/** A button that asks first. */
export function ConfirmButton({ dialog, ...button }: ConfirmButtonProps): ReactElement {
  const t = useText();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          {...dialog}
          cancelLabel={t("common.cancel")}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
