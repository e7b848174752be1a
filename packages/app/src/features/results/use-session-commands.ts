import {
  deleteAudioRoute,
  deleteSessionRoute,
  updateSessionRoute,
} from "@taptrail/protocol/routes/results";
import { testerLabelSchema, type Session } from "@taptrail/protocol/sessions";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import MicOff from "lucide-react-native/icons/mic-off";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { useBackend } from "@/data/account";
import { usePermission } from "@/data/page-scope";
import { compactCommands, type Command } from "@/ui/command";
import { confirmAction } from "@/ui/overlays/confirm";
import { promptText } from "@/ui/overlays/prompt";
import { showToast } from "@/ui/overlays/toast";
import { useRefetchResults, useResultsChange } from "./use-results-change";

function confirmDeletion(title: string, message: string): Promise<boolean> {
  return confirmAction({ title, message, confirmLabel: "Delete", isDestructive: true });
}

/** Empty for a viewer. */
export function useSessionCommands(session: Session, onDeleted?: () => void): Command[] {
  const { testerLabel, isExcluded } = session;
  const params = { id: session.id };
  const backend = useBackend();
  const canManage = usePermission("results.manage");
  const refetchResults = useRefetchResults();
  const { mutate, isPending } = useResultsChange();

  function renameSession(): void {
    promptText({
      title: "Rename participant",
      label: "Name",
      submitLabel: "Rename",
      initialValue: testerLabel,
      schema: testerLabelSchema,
      onSubmit: (name) =>
        backend
          .call(updateSessionRoute, { params, body: { testerLabel: name } })
          .then(refetchResults),
    });
  }

  async function toggleExclusion(): Promise<void> {
    await backend.call(updateSessionRoute, { params, body: { isExcluded: !isExcluded } });
    showToast(`${testerLabel} ${isExcluded ? "counts again" : "no longer counts"}`);
  }

  async function deleteVoice(): Promise<void> {
    const message = "Their taps stay in the results. This can't be undone.";
    if (!(await confirmDeletion(`Delete the voice of ${testerLabel}?`, message))) return;
    await backend.call(deleteAudioRoute, { params });
    showToast("Deleted the voice recording");
  }

  async function deleteSession(): Promise<void> {
    const message = "Their taps and any voice recording are deleted. This can't be undone.";
    if (!(await confirmDeletion(`Delete ${testerLabel}?`, message))) return;
    await backend.call(deleteSessionRoute, { params });
    showToast(`Deleted ${testerLabel}`);
    onDeleted?.();
  }

  if (!canManage) return [];
  return compactCommands([
    { id: "rename-participant", label: "Rename", icon: Pencil, run: renameSession },
    {
      id: "exclude",
      label: isExcluded ? "Include in results" : "Exclude from results",
      icon: isExcluded ? Eye : EyeOff,
      run: () => mutate(toggleExclusion),
    },
    session.audioKey !== null && {
      id: "delete-voice",
      label: "Delete voice",
      icon: MicOff,
      isDestructive: true,
      run: () => mutate(deleteVoice),
    },
    {
      id: "delete-session",
      label: "Delete session",
      icon: Trash,
      isDestructive: true,
      run: () => mutate(deleteSession),
    },
  ]).map((command) => ({ ...command, isDisabled: isPending }));
}
