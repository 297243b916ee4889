import { useNavigation } from "expo-router";
import { useSetAtom } from "jotai";
import { useEffect, useRef, useState } from "react";
import { type Query, startSearchAtom } from "../../atoms/search";

type Search = { start: (query: Query) => Promise<void>; refusedOffline: boolean };

// Longer than a double tap, and than the slide to Results.
const REPEAT_GUARD_MS = 500;

/** Starts searches from a screen. One tap is one generation, however it bounces. */
export function useSearch(onStarted: (requestId: string) => void): Search {
  const startSearch = useSetAtom(startSearchAtom);
  const [refusedOffline, setRefusedOffline] = useState(false);
  const lastTap = useRef(0);
  // Not `useFocusEffect`, which draws its screen a second time while the answer is on its way.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener("blur", () => setRefusedOffline(false)), [navigation]);
  useEffect(
    () =>
      navigation.addListener("focus", () => {
        lastTap.current = 0;
      }),
    [navigation],
  );

  async function start(query: Query): Promise<void> {
    if (Math.abs(Date.now() - lastTap.current) < REPEAT_GUARD_MS) return;
    lastTap.current = Date.now();
    const id = await startSearch(query);
    setRefusedOffline(!id);
    if (id) onStarted(id);
    else lastTap.current = 0;
  }
  return { start, refusedOffline };
}
