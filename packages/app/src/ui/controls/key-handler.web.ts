import type { KeyboardEvent } from "react";

export type KeyActions = Record<string, () => void>;

export function createKeyProps(actions: KeyActions): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      const action = actions[event.key];
      if (!action) return;
      event.preventDefault();
      event.stopPropagation();
      action();
    },
  };
}
