import { atom, useAtomValue } from "jotai";
import { useSyncExternalStore } from "react";
import { createLibrary } from "../storage/library";
import type { Shelf } from "../storage/load-shelf";
import { recordsAtom } from "./services";

export const libraryAtom = atom((get) => createLibrary(get(recordsAtom)));

/** A part of the shelf. `select` must return a primitive or a value that the shelf holds. */
export function useShelf<T>(select: (shelf: Shelf) => T): T {
  const library = useAtomValue(libraryAtom);
  return useSyncExternalStore(library.subscribe, () => select(library.shelf()));
}
