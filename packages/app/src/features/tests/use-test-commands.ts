import { buildNextRound } from "@taptrail/core/studies/rounds";
import type { Test } from "@taptrail/protocol/entities/test";
import { LIMITS } from "@taptrail/protocol/limits";
import { closeTestRoute } from "@taptrail/protocol/routes/results";
import { router } from "expo-router";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat from "lucide-react-native/icons/repeat";
import Trash from "lucide-react-native/icons/trash-2";
import { usePermission, useProject } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useApplyEdits } from "@/data/use-apply-edits";
import { promptRename } from "@/features/drafts/prompt-rename";
import { useOnlineDeletion } from "@/features/projects/use-online-deletion";
import { generateId } from "@/platform/generate-id";
import type { Command } from "@/ui/command";
import { confirmAction } from "@/ui/overlays/confirm";
import { useStatusChange } from "./use-status-change";

type TestCommands = Partial<Record<"rename" | "runAgain" | "close" | "delete", Command>>;

/** The commands that the user's role and the test's status allow, in menu order. */
export function useTestCommands(test: Test, onDeleted?: () => void): TestCommands {
  const { id, projectId, title, status } = test;
  const screenTable = useProject((view) => view.tables.screen);
  const canEdit = usePermission("content.write");
  const applyEdits = useApplyEdits();
  const closing = useStatusChange(closeTestRoute, id);
  const deletion = useOnlineDeletion({
    scope: { kind: "project", id: projectId },
    entity: "test",
    id,
    name: title,
    onDeleted,
    onUndo: () => applyEdits([{ op: "restore", entity: "test", id }]),
  });

  function runAgain(): void {
    const draftId = generateId();
    const payload = buildNextRound(test, screenTable);
    if (applyEdits([{ op: "create", entity: "test", id: draftId, payload }]))
      router.push(paths.test(projectId, draftId));
  }

  async function closeTest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Close this test?",
      message:
        "The link stops working for new people, and anyone taking the test now can finish. You keep the results, but can't reopen it.",
      confirmLabel: "Close test",
    });
    if (isConfirmed) closing.mutate();
  }

  function deleteDraft(): void {
    const options = { undoMessage: `Deleted ${title}` };
    if (applyEdits([{ op: "delete", entity: "test", id }], options)) onDeleted?.();
  }

  async function deletePublishedTest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${title}?`,
      message: `Its link stops working. It stays in Recently deleted for ${LIMITS.restoreDays} days with its results and recordings, and is then erased.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deletion.deleteRow();
  }

  if (!canEdit) return {};
  return {
    rename: {
      id: "rename",
      label: "Rename",
      icon: Pencil,
      run: () => promptRename({ kind: "project", id: projectId }, "test", id),
    },
    ...(status !== "draft" && {
      runAgain: {
        id: "run-again",
        label: "Run again",
        description: "Drafts the next round on the current screens",
        icon: Repeat,
        run: runAgain,
      },
    }),
    ...(status === "live" && {
      close: {
        id: "close",
        label: "Close test",
        icon: CircleStop,
        isDisabled: closing.isPending,
        run: closeTest,
      },
    }),
    delete: {
      id: "delete",
      label: "Delete test",
      icon: Trash,
      isDestructive: true,
      run: deleteDraft,
      ...(status !== "draft" && { ...deletion.commandState, run: deletePublishedTest }),
    },
  };
}
