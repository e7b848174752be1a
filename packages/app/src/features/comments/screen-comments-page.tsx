import type { Screen } from "@taptrail/protocol/entities/screen";
import { router, useLocalSearchParams } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { usePermission, useProject, useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useCommands } from "@/layout/command-registry";
import { HeaderButton } from "@/layout/header-button";
import { MissingItemPage } from "@/layout/missing-item-page";
import { Page } from "@/layout/page";
import { listTabLinks } from "@/layout/parent-links";
import { useIsNarrow } from "@/layout/use-is-narrow";
import type { Command } from "@/ui/command";
import { IconButton } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { CommentCanvas } from "./comment-canvas";
import { COMMENT_HINT, CommentLoadFailure, CommentPanel, CommentSheet } from "./comment-panel";
import { useCommentSelection } from "./use-comment-selection";

function setThreadParam(thread: string | undefined): void {
  router.setParams({ thread });
}

function ScreenComments({ screen, threadId }: { screen: Screen; threadId?: string }): ReactNode {
  const project = useProjectSettings();
  const screens = useProject((view) => view.screens);
  const canEdit = usePermission("content.write");
  const isCompact = useIsCompact();
  const hasPanel = !useIsNarrow() && !isCompact;
  const selection = useCommentSelection(threadId, setThreadParam);
  const index = screens.indexOf(screen);

  function openNeighbor(offset: number): void {
    const neighbor = screens[index + offset];
    if (!neighbor) return;
    selection.selectThread();
    router.setParams({ screenId: neighbor.id });
  }

  const editCommand: Command | false = canEdit && {
    id: "edit-screen",
    label: "Edit screen",
    icon: Pencil,
    shortcuts: ["e"],
    run: () => router.push(paths.editor(project.id, screen.id)),
  };
  const playCommand: Command = {
    id: "play-from-here",
    label: "Play from here",
    icon: Play,
    shortcuts: ["p"],
    run: () => router.push(paths.play(project.id, screen.id)),
  };
  useCommands("Comments", [
    editCommand,
    playCommand,
    {
      id: "previous-screen",
      label: "Previous screen",
      shortcuts: ["[", "arrowleft"],
      run: () => openNeighbor(-1),
    },
    {
      id: "next-screen",
      label: "Next screen",
      shortcuts: ["]", "arrowright"],
      run: () => openNeighbor(1),
    },
    {
      id: "close-thread",
      label: "Close the thread",
      shortcuts: ["escape"],
      isKeyboardOnly: true,
      run: () => selection.selectThread(),
    },
  ]);

  const screenStepper = (
    <>
      <IconButton
        icon={ChevronLeft}
        label="Previous screen"
        disabled={index === 0}
        onPress={() => openNeighbor(-1)}
      />
      <Column style={{ flexGrow: 1, flexShrink: 1 }}>
        <Text size="label" tone="muted" isCentered>
          {COMMENT_HINT} · {index + 1} of {screens.length}
        </Text>
      </Column>
      <IconButton
        icon={ChevronRight}
        label="Next screen"
        disabled={index === screens.length - 1}
        onPress={() => openNeighbor(1)}
      />
    </>
  );
  return (
    <Page
      title={screen.name}
      parents={listTabLinks(project, "comments")}
      backHref={paths.comments(project.id)}
      actions={
        <>
          {editCommand && <HeaderButton command={editCommand} />}
          <HeaderButton command={playCommand} />
        </>
      }
      dock={screenStepper}
      rightPanel={hasPanel && <CommentPanel selection={selection} screenId={screen.id} />}
    >
      {!hasPanel && <CommentLoadFailure />}
      <CommentCanvas screen={screen} selection={selection} />
      {!hasPanel && <CommentSheet selection={selection} />}
    </Page>
  );
}

export function ScreenCommentsPage(): ReactNode {
  const { screenId, thread } = useLocalSearchParams<{ screenId: string; thread?: string }>();
  const project = useProjectSettings();
  const screen = useProject((view) => view.screensById.get(screenId));
  if (screen) return <ScreenComments screen={screen} threadId={thread} />;
  return (
    <MissingItemPage
      noun="screen"
      description="It may have been deleted. Its comments come back if an editor restores it."
      parentHref={paths.comments(project.id)}
      actionLabel="Show all comments"
    />
  );
}
