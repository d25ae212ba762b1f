import { useEffect, useState } from "react";

import type { Search } from "./discoverQueries";

const TYPING_PAUSE_MS = 200;

/** `typed` follows each key. `settled` waits for a pause in typing, and is what the server is asked. */
export function useSearch(firstKind: Search["kind"] = null) {
  const [typed, setTyped] = useState<Search>({ q: "", kind: firstKind });
  const [settledText, setSettledText] = useState("");

  useEffect(() => {
    const timer = setTimeout(
      () => setSettledText(typed.q.trim()),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [typed.q]);

  return { typed, setTyped, settled: { ...typed, q: settledText } };
}
