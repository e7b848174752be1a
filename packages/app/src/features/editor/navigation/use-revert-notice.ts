import { listEditedScreens } from "@taptrail/core/editor/edited-screen";
import { describeScreens } from "@taptrail/core/screens/delete";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useClient } from "@/data/account";
import { useProjectStore } from "@/data/page-scope";
import { dismissStatusToasts, showToast } from "@/ui/overlays/toast";
import { openScreen } from "./open-screen";

const VERBS = { undo: "Undid", redo: "Redid" };

/** Reports an undo or redo that changes screens other than `screenId`, so that none happens unseen. */
export function useRevertNotice(screenId: string): void {
  const { history } = useClient();
  const projectStore = useProjectStore();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    return history.lastRevert.subscribe((revert) => {
      if (!revert) return;
      dismissStatusToasts();
      const screens = listEditedScreens(projectStore.getView(), revert.step);
      const otherScreen = screens.find(({ id }) => id !== screenId);
      if (!otherScreen) return;
      const isVisibleHere = screens.some(({ id }) => id === screenId);
      showToast(
        `${VERBS[revert.kind]} a change on ${describeScreens(screens)}`,
        isVisibleHere ? undefined : { label: "Go there", run: () => openScreen(otherScreen.id) },
      );
    });
  }, [history, projectStore, screenId, isFocused]);
}
