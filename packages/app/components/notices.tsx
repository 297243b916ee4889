import { hideToast, showToast, Toast } from "@finder/ui";
import type { ReactElement } from "react";
import { UNDO_MS } from "../storage/library";
import type { Messages } from "../translations/en";
import { useText } from "../translations/use-text";

type NoticeKey = `notices.${keyof Messages["notices"]}`;

const READING_MS = 6000;

function Notice({ text, onUndo }: { text: NoticeKey; onUndo?: () => void }): ReactElement {
  const t = useText();
  return <Toast text={t(text)} action={onUndo && { label: t("notices.undo"), onPress: onUndo }} />;
}

/** Shows a toast. The same notice is never on screen twice. */
export function notify(text: NoticeKey): void {
  showToast(text, <Notice text={text} />, READING_MS);
}

/** Says that a favorite was removed. `hideToast(recipeId)` withdraws the offer. */
export function offerUndo(recipeId: string, undo: () => void): void {
  const onUndo = (): void => {
    hideToast(recipeId);
    undo();
  };
  showToast(recipeId, <Notice text="notices.favoriteRemoved" onUndo={onUndo} />, UNDO_MS);
}
