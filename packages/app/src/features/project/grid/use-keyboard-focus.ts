import { findVerticalNeighbour, type GridRow } from "@taptrail/core/screens/grid-rows";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useCommands } from "@/layout/command-registry";
import { useGridState, useGridStore } from "../grid-store";

/** Moves keyboard focus between the cards. Without a focused card, the arrows scroll as usual. */
export function useKeyboardFocus(rows: GridRow[]): void {
  const store = useGridStore();

  useFocusEffect(
    useCallback(() => {
      store.setState(({ returnFocusId }) => ({
        focusRequestId: returnFocusId,
        returnFocusId: null,
      }));
    }, [store]),
  );

  function moveFocus(shortcut?: string): void {
    const screens = rows.flatMap((row) => row.screens);
    const index = screens.findIndex(({ id }) => id === store.getState().focusedId);
    const screen = screens[index];
    if (!screen) return;
    const step = shortcut === "arrowleft" || shortcut === "arrowup" ? -1 : 1;
    const isVertical = shortcut === "arrowup" || shortcut === "arrowdown";
    const neighbour = isVertical
      ? findVerticalNeighbour(rows, screen, step)
      : screens[index + step];
    if (neighbour) store.focusScreen(neighbour.id);
  }

  useCommands("Screens", [
    {
      id: "move-focus",
      label: "Go to a nearby screen",
      shortcuts: ["arrowleft", "arrowright", "arrowup", "arrowdown"],
      isKeyboardOnly: true,
      isDisabled: useGridState((state) => state.focusedId === null),
      run: moveFocus,
    },
  ]);
}
