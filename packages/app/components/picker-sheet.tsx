import { Sheet } from "@finder/ui";
import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

type PickerSheetProps = Pick<ComponentProps<typeof Sheet>, "title" | "tall" | "children"> & {
  /** The control that opens the sheet. */
  trigger: (open: () => void) => ReactNode;
};

export function PickerSheet({ trigger, ...sheet }: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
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
