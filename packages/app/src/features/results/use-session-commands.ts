import { useMutation, useQueryClient } from "@tanstack/react-query";
import { getResultsQueryKey } from "@taptrail/protocol/results";
import {
  deleteAudioRoute,
  deleteSessionRoute,
  updateSessionRoute,
} from "@taptrail/protocol/routes/results";
import type { Session } from "@taptrail/protocol/sessions";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import MicOff from "lucide-react-native/icons/mic-off";
import Trash from "lucide-react-native/icons/trash-2";
import { useBackend } from "@/data/account";
import { usePermission, useProjectScope } from "@/data/page-scope";
import { compactCommands, type Command } from "@/ui/command";
import { confirmAction } from "@/ui/overlays/confirm";
import { showErrorToast, showToast } from "@/ui/overlays/toast";

function confirmDeletion(title: string, message: string): Promise<boolean> {
  return confirmAction({ title, message, confirmLabel: "Delete", isDestructive: true });
}

/** Empty for a viewer. */
export function useSessionCommands(session: Session, onDeleted?: () => void): Command[] {
  const { testerLabel, isExcluded } = session;
  const params = { id: session.id };
  const backend = useBackend();
  const queryClient = useQueryClient();
  const queryKey = getResultsQueryKey(useProjectScope().id);
  const canManage = usePermission("results.manage");
  const { mutate, isPending } = useMutation({
    mutationFn: (sendChange: () => Promise<void>) => sendChange(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
    onError: showErrorToast,
  });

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
