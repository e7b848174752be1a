import type { PlayEngine } from "@taptrail/core/play/engine";
import type { PlayListener } from "@taptrail/core/play/events";
import { useEffectEvent, useLayoutEffect } from "react";

export function usePlayEvent(engine: PlayEngine, listener: PlayListener): void {
  const handleEvent = useEffectEvent(listener);
  useLayoutEffect(() => engine.subscribe((event) => handleEvent(event)), [engine]);
}
