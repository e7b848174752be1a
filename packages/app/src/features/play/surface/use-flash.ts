import { REVEAL } from "@taptrail/core/play/reveal";
import { useEffect, useState } from "react";

interface Flash<Value> {
  /** Differs between overlapping flashes. As a React key, it restarts their animation. */
  key: number;
  value: Value;
}

/** State that returns to null after `durationMs`. */
export function useFlash<Value>(
  durationMs: number = REVEAL.durationMs,
): [Flash<Value> | null, (value: Value) => void] {
  const [flash, setFlash] = useState<Flash<Value> | null>(null);
  useEffect(() => {
    if (!flash) return;
    const timeout = setTimeout(() => setFlash(null), durationMs);
    return () => clearTimeout(timeout);
  }, [flash, durationMs]);
  return [flash, (value) => setFlash((previous) => ({ key: (previous?.key ?? 0) + 1, value }))];
}
