import { Sheet } from "@finder/ui";
import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from "react";
import { Keyboard } from "react-native";
import { useText } from "../translations/use-text";

type PickerSheetProps = Pick<ComponentProps<typeof Sheet>, "title" | "tall" | "children"> & {
  /** The control that opens the sheet. */
  trigger: (open: () => void) => ReactNode;
};

export function PickerSheet({ trigger, ...sheet }: PickerSheetProps): ReactElement {
  const t = useText();
  const [isOpen, setOpen] = useState(false);
  const onClosed = useCallback(() => setOpen(false), []);
  const open = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <>
      {trigger(open)}
      {isOpen && <Sheet closeLabel={t("common.done")} onClosed={onClosed} {...sheet} />}
    </>
  );
}
