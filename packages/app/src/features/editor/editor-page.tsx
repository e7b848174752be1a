import { Stack, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { usePermission, useProject, useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { ScreenDropZone } from "@/features/add-screens/screen-drop-zone";
import { UploadStatus } from "@/features/add-screens/upload-status";
import { MissingItemPage } from "@/layout/missing-item-page";
import { Page } from "@/layout/page";
import { getProjectLink } from "@/layout/parent-links";
import { useIsCompact } from "@/ui/density";
import { dismissStatusToasts } from "@/ui/overlays/toast";
import { CanvasBanner, ToolHint } from "./canvas/canvas-messages";
import { ContextMenu } from "./canvas/context-menu";
import { EditorCanvas } from "./canvas/editor-canvas";
import { EditorCommands } from "./commands/editor-commands";
import { CompactSheets } from "./compact/compact-sheets";
import { EditorDock } from "./compact/editor-dock";
import { EditorDialogs } from "./editor-dialogs";
import { HeaderActions } from "./header-actions";
import { Inspector } from "./inspector/inspector";
import { Filmstrip } from "./navigation/filmstrip";
import { useRevertNotice } from "./navigation/use-revert-notice";
import { EditorProvider } from "./state/editor-context";

// iOS would take a drawing that starts towards the right for its swipe-back gesture.
const ROUTE_OPTIONS = { gestureEnabled: false };

function MissingScreenPage({ projectHref }: { projectHref: string }): ReactNode {
  return (
    <MissingItemPage
      noun="screen"
      description="It may have been deleted. A deleted screen can be restored for 30 days."
      parentHref={projectHref}
      actionLabel="Show all screens"
    />
  );
}

export function EditorPage(): ReactNode {
  const { screenId, hotspot, timer } = useLocalSearchParams<{
    screenId: string;
    hotspot?: string;
    timer?: string;
  }>();
  const project = useProjectSettings();
  const screensById = useProject((view) => view.screensById);
  const canEdit = usePermission("content.write");
  const isCompact = useIsCompact();
  const screen = screensById.get(screenId);
  const projectHref = paths.project(project.id);
  useRevertNotice(screenId);
  useEffect(() => dismissStatusToasts(), []);
  if (!screen) return <MissingScreenPage projectHref={projectHref} />;

  return (
    <EditorProvider screen={screen} initialHotspotId={hotspot} startsAtTimer={timer !== undefined}>
      <Stack.Screen options={ROUTE_OPTIONS} />
      <EditorCommands />
      <Page
        title={screen.name}
        parents={[getProjectLink(project)]}
        backHref={projectHref}
        hasShareButton
        actions={<HeaderActions />}
        leftPanel={<Filmstrip />}
        rightPanel={<Inspector />}
        dock={isCompact && <EditorDock />}
      >
        {canEdit && <CanvasBanner />}
        <ScreenDropZone>
          <EditorCanvas>
            {screen.placeholder === null ? (
              <UploadStatus screen={screen} />
            ) : (
              canEdit && <ToolHint />
            )}
          </EditorCanvas>
        </ScreenDropZone>
      </Page>
      {isCompact && <CompactSheets />}
      <EditorDialogs />
      {canEdit && <ContextMenu />}
    </EditorProvider>
  );
}
