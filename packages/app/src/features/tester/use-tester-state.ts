import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import type { TesterState } from "@taptrail/core/recording/tester-state";
import { useSyncExternalStore } from "react";

/** The state changes with each microphone level, so a component selects only what it draws. */
export function useTesterState<Value>(
  flow: TesterFlow,
  select: (state: TesterState) => Value,
): Value {
  return useSyncExternalStore(flow.subscribe, () => select(flow.getState()));
}
