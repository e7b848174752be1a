import type { RevertResult } from "@taptrail/client/edits/edit-history";
import type { Scope } from "@taptrail/protocol/changes";
import type { Edit } from "@taptrail/protocol/edits";
import { isRefusal, type ApiError } from "@taptrail/protocol/errors";
import { useCallback } from "react";
import { showErrorToast, showToast, type ToastAction } from "@/ui/overlays/toast";
import { useClient } from "./account";
import { useProjectScope } from "./page-scope";

interface ApplyOptions {
  /** Shows this message in a toast that offers Undo. */
  undoMessage?: string;
  /** Offered in that toast, before Undo. */
  toastAction?: ToastAction;
  /** Receives a rule's refusal in place of the error toast, to show it beside a field. */
  onRefused?(error: ApiError): void;
}

/** Applies one gesture as one undo step. Returns false when a rule refused it. */
export type ApplyEdits = (edits: readonly Edit[], options?: ApplyOptions) => boolean;

/** Runs an undo or redo, and explains it when nothing could be reverted. */
export function runRevert(revert: () => RevertResult): void {
  try {
    if (revert() === "superseded")
      showToast("That has been changed since, so it was left as it is");
  } catch (error) {
    if (!isRefusal(error)) throw error;
    showErrorToast(error);
  }
}

export function useApplyScopedEdits(): (scope: Scope, ...args: Parameters<ApplyEdits>) => boolean {
  const { history } = useClient();
  return useCallback(
    (scope, edits, { undoMessage, toastAction, onRefused = showErrorToast } = {}) => {
      if (edits.length === 0) return true;
      try {
        const step = history.applyEdits(scope, edits);
        if (undoMessage)
          showToast(undoMessage, toastAction, {
            label: "Undo",
            run: () => runRevert(() => history.undo(scope, step)),
          });
        return true;
      } catch (error) {
        if (!isRefusal(error)) throw error;
        onRefused(error);
        return false;
      }
    },
    [history],
  );
}

/** Edits the project of the current page. */
export function useApplyEdits(): ApplyEdits {
  const scope = useProjectScope();
  const applyScopedEdits = useApplyScopedEdits();
  return useCallback(
    (edits, options) => applyScopedEdits(scope, edits, options),
    [applyScopedEdits, scope],
  );
}
