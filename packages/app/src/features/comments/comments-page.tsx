import type { Thread } from "@taptrail/protocol/comments";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useCallback, type ReactNode } from "react";
import { useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { ProjectPage } from "@/layout/project-page";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { ThreadList } from "./thread-list";

const CROP_WIDTHS = { compact: 88, wide: 160 };

export function CommentsPage(): ReactNode {
  const { id, startScreenId } = useProjectSettings();
  const isCompact = useIsCompact();
  const openThread = useCallback(
    (thread: Thread) => router.push(paths.screenComments(id, thread.screenId, thread.id)),
    [id],
  );
  const addButton = startScreenId !== null && (
    <Button
      icon={Plus}
      label="Add comment"
      fill={isCompact}
      onPress={() => router.push(paths.screenComments(id, startScreenId))}
    />
  );
  return (
    <ProjectPage tab="comments" actions={!isCompact && addButton} dock={addButton}>
      <ThreadList
        cropWidth={CROP_WIDTHS[isCompact ? "compact" : "wide"]}
        emptyDescription="Pin one to any spot on a screen. Clients can comment from a share link, with no account."
        onOpen={openThread}
      />
    </ProjectPage>
  );
}
