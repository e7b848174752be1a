import { useMutation } from "@tanstack/react-query";
import type { Scope } from "@taptrail/protocol/changes";
import { useClient, useIsOnline } from "@/data/account";
import type { Command } from "@/ui/command";
import { dismissStatusToasts, showErrorToast, showToast } from "@/ui/overlays/toast";

interface DeletionOptions {
  scope: Scope;
  entity: "project" | "test";
  id: string;
  name: string;
  onUndo(): void;
  onDeleted?(): void;
}

interface OnlineDeletion {
  /** Spread it over the command that deletes. */
  commandState: Pick<Command, "isDisabled" | "description">;
  deleteRow(): void;
}

/** For a row with public links, which must never look ended while the deletion waits in the queue. */
export function useOnlineDeletion({
  scope,
  entity,
  id,
  name,
  onUndo,
  onDeleted,
}: DeletionOptions): OnlineDeletion {
  const client = useClient();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      client.sendEditsNow(scope, [{ op: "delete", entity, id }]).finally(dismissStatusToasts),
    onMutate: () => showToast(`Deleting ${name}…`),
    onError: showErrorToast,
    onSuccess() {
      showToast(`Deleted ${name}`, { label: "Undo", run: onUndo });
      onDeleted?.();
    },
  });
  return {
    commandState: isOnline
      ? { isDisabled: isPending }
      : { isDisabled: true, description: "Needs a connection" },
    deleteRow: () => mutate(),
  };
}
