import { useQueryClient } from "@tanstack/react-query";
import { waitForSentEdits } from "@taptrail/client/edits/wait-for-sent-edits";
import { isReadyForAnalysis } from "@taptrail/core/edits/following";
import { getVersionLabel } from "@taptrail/core/versions/describe";
import { ApiError } from "@taptrail/protocol/errors";
import { nameSchema } from "@taptrail/protocol/fields";
import {
  createVersionRoute,
  deleteVersionRoute,
  getVersionRoute,
  nameVersionRoute,
} from "@taptrail/protocol/routes/versions";
import { getVersionsQueryKey, type ProjectVersion } from "@taptrail/protocol/versions";
import { router } from "expo-router";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash-2";
import { useBackend, useClient } from "@/data/account";
import { usePermission, useProjectScope, useProjectStore } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { generateId } from "@/platform/generate-id";
import { compactCommands, type Command } from "@/ui/command";
import { confirmAction } from "@/ui/overlays/confirm";
import { promptText } from "@/ui/overlays/prompt";
import { showErrorToast, showToast } from "@/ui/overlays/toast";
import { useRestore } from "./use-restore";
import { createLoadedVersion, type LoadedVersion } from "./version-queries";

const NAME_PROMPT = {
  label: "Name",
  submitLabel: "Save",
  placeholder: "Sent for review",
  schema: nameSchema,
};

function useRefetchVersions(): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = getVersionsQueryKey(useProjectScope().id);
  return () => queryClient.invalidateQueries({ queryKey });
}

/** False for a viewer. */
export function useSaveVersionCommand(): Command | false {
  const client = useClient();
  const { scope, getView } = useProjectStore();
  const canEdit = usePermission("content.write");
  const refetchVersions = useRefetchVersions();

  function promptVersion(): void {
    // One id per prompt, so that a retry after a lost reply saves no second version.
    const id = generateId();
    promptText({
      ...NAME_PROMPT,
      title: "Save version",
      async onSubmit(name) {
        await waitForSentEdits(client, scope);
        if (getView().screens.some(isReadyForAnalysis))
          throw new ApiError(
            "invalid",
            "Hotspots are still following their buttons. Try again in a moment.",
          );
        const body = { id, projectId: scope.id, name };
        const version = await client.backend.call(createVersionRoute, { body });
        await refetchVersions();
        showToast(`Saved “${version.name}” in History`);
      },
    });
  }

  return (
    canEdit && { id: "save-version", label: "Save version", icon: BookmarkPlus, run: promptVersion }
  );
}

/** With `loaded`, a restore needs no connection. */
export function useVersionCommands(version: ProjectVersion, loaded?: LoadedVersion): Command[] {
  const backend = useBackend();
  const canEdit = usePermission("content.write");
  const refetchVersions = useRefetchVersions();
  const { restoreVersion } = useRestore();
  const params = { id: version.id };
  const nameLabel = version.name === null ? "Name and keep" : "Rename";

  async function loadAndRestore(): Promise<void> {
    await restoreVersion(
      loaded ?? createLoadedVersion(await backend.call(getVersionRoute, { params })),
    );
  }

  function promptName(): void {
    promptText({
      ...NAME_PROMPT,
      title: `${nameLabel} version`,
      initialValue: version.name ?? "",
      async onSubmit(name) {
        await backend.call(nameVersionRoute, { params, body: { name } });
        await refetchVersions();
      },
    });
  }

  async function confirmDeletion(): Promise<void> {
    const label = getVersionLabel(version, Date.now());
    const isConfirmed = await confirmAction({
      title: `Delete “${label}”?`,
      message: "This can't be undone. The project's current screens stay as they are.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await backend.call(deleteVersionRoute, { params });
    await refetchVersions();
    showToast(`Deleted “${label}”`);
  }

  return compactCommands([
    {
      id: "play-version",
      label: "Play version",
      icon: Play,
      isDisabled: version.screenCount === 0,
      run: () => router.push(paths.playVersion(version.projectId, version.id)),
    },
    canEdit && {
      id: "restore-version",
      label: "Restore all screens",
      icon: RotateCcw,
      run: () => void loadAndRestore().catch(showErrorToast),
    },
    canEdit && { id: "name-version", label: nameLabel, icon: Pencil, run: promptName },
    canEdit && {
      id: "delete-version",
      label: "Delete version",
      icon: Trash,
      isDestructive: true,
      run: () => void confirmDeletion().catch(showErrorToast),
    },
  ]);
}
