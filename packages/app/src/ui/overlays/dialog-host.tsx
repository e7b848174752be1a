import { Fragment, type ReactNode } from "react";
import { createStore, useStore } from "zustand";
import { dismissStatusToasts } from "./toast";

const dialogStore = createStore<{ dialogs: { id: number; node: ReactNode }[] }>(() => ({
  dialogs: [],
}));

let lastDialogId = 0;

/** Mounts a dialog at the app's root, and resolves with the value that it closes with. */
export function openDialog<Result>(
  renderDialog: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
  lastDialogId += 1;
  const id = lastDialogId;
  return new Promise((resolve) => {
    const node = renderDialog((result) => {
      dialogStore.setState(({ dialogs }) => ({
        dialogs: dialogs.filter((dialog) => dialog.id !== id),
      }));
      resolve(result);
    });
    dialogStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, { id, node }] }));
  });
}

/**
 * Removes every dialog and status toast, for a user who has lost access to what they show. The
 * dialogs' promises stay pending, so no action that waits for one runs.
 */
export function dismissOverlays(): void {
  dialogStore.setState({ dialogs: [] });
  dismissStatusToasts();
}

export function DialogHost(): ReactNode {
  return useStore(dialogStore).dialogs.map(({ id, node }) => <Fragment key={id}>{node}</Fragment>);
}
