import type { ProjectView } from "@taptrail/core/documents/project-view";
import { createPlayEngine, type PlayEngine } from "@taptrail/core/play/engine";
import { createPrototype } from "@taptrail/core/play/prototype";
import { getVersionTitle } from "@taptrail/core/versions/describe";
import type { ProjectVersion } from "@taptrail/protocol/versions";
import { router, Stack, useIsFocused, useLocalSearchParams } from "expo-router";
import Braces from "lucide-react-native/icons/braces";
import Images from "lucide-react-native/icons/images";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import X from "lucide-react-native/icons/x";
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { SystemBars } from "react-native-edge-to-edge";
import { StyleSheet } from "react-native-unistyles";
import { usePermission, useProjectSettings, useProjectView } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { API_PANEL_TITLE, PlayApiPanel, useHasApiPanel } from "@/features/api-docs/play-api-panel";
import { CommentLoadFailure, CommentPanel, CommentSheet } from "@/features/comments/comment-panel";
import { CommentModeBar, PlayPinLayer } from "@/features/comments/play-comments";
import { useCommentSelection } from "@/features/comments/use-comment-selection";
import { VersionLoader } from "@/features/versions/version-loader";
import { useCommands } from "@/layout/command-registry";
import { goBack } from "@/layout/go-back";
import { Page } from "@/layout/page";
import { getProjectLink } from "@/layout/parent-links";
import { useDocumentTitle } from "@/layout/use-document-title";
import { compactCommands } from "@/ui/command";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { dismissStatusToasts } from "@/ui/overlays/toast";
import { Column } from "@/ui/stack";
import { EmptyState } from "@/ui/states";
import { useForcedDarkTheme } from "@/ui/theme/preference";
import { ExitHint } from "./exit-hint";
import { PlayMenu } from "./play-menu";
import { PlayStage } from "./play-stage";
import { PlayToolbar } from "./play-toolbar";
import { useIsFramed } from "./use-is-framed";
import { usePlayEvent } from "./use-play-event";
import { useSystemBack } from "./use-system-back";

// A swipe from the edge belongs to the prototype, so it must not close the page.
const STACK_OPTIONS = {
  animation: "fade",
  gestureEnabled: false,
  autoHideHomeIndicator: true,
} as const;

/** An engine that follows `view` as it is edited. */
function useProjectEngine(view: ProjectView, startScreenId?: string): PlayEngine {
  const prototype = useMemo(() => createPrototype(view), [view]);
  const [engine] = useState(() => createPlayEngine(prototype, { startScreenId }));
  useEffect(() => engine.updatePrototype(prototype), [engine, prototype]);
  return engine;
}

interface PlayerProps {
  view: ProjectView;
  /** The version whose snapshot `view` is. Undefined for the project as it is now. */
  version?: ProjectVersion;
  startScreenId?: string;
}

function Player({ view, version, startScreenId }: PlayerProps): ReactNode {
  const project = useProjectSettings();
  const isFramed = useIsFramed();
  const isCompact = useIsCompact();
  const isFocused = useIsFocused();
  const canEdit = usePermission("content.write");
  const engine = useProjectEngine(view, startScreenId);
  const parents = [
    getProjectLink(project),
    ...(version ? [{ label: getVersionTitle(version), href: paths.history(project.id) }] : []),
  ];
  const screen = useSyncExternalStore(engine.subscribe, engine.getCurrentScreen);
  const [tappedHotspotIds, setTappedHotspotIds] = useState<string[]>([]);
  const leavePage = useCallback(() => goBack(paths.project(project.id)), [project.id]);
  const exitPlay = useSystemBack(engine, leavePage);
  const hasApiPanel = useHasApiPanel() && !version;
  const [isApiSheetOpen, setIsApiSheetOpen] = useState(false);
  const [isCommenting, setIsCommenting] = useState(false);
  const [threadId, setThreadId] = useState<string>();
  const selection = useCommentSelection(threadId, setThreadId);

  function toggleCommenting(): void {
    selection.selectThread();
    setIsCommenting(!isCommenting);
  }

  function restartPlay(): void {
    setTappedHotspotIds([]);
    engine.restart();
  }

  const commands = compactCommands([
    !version && {
      id: "comment",
      label: isCommenting ? "Stop commenting" : "Comment",
      icon: MessageCircle,
      shortcuts: isCommenting ? ["c", "escape"] : ["c"],
      run: toggleCommenting,
    },
    hasApiPanel &&
      isCompact && {
        id: "api-calls",
        label: API_PANEL_TITLE,
        icon: Braces,
        run: () => setIsApiSheetOpen(true),
      },
    canEdit &&
      !version &&
      screen && {
        id: "edit-screen",
        label: "Edit screen",
        icon: Pencil,
        shortcuts: ["e"],
        run: () => router.push(paths.editor(project.id, screen.id)),
      },
    { id: "restart", label: "Restart", icon: RotateCcw, shortcuts: ["r"], run: restartPlay },
    { id: "exit", label: "Exit", icon: X, shortcuts: ["escape"], run: exitPlay },
  ]);
  useCommands("Play", commands);
  useDocumentTitle("Play", ...parents.map(({ label }) => label));
  // The stage is dark in both themes, so the toolbar and the panels beside it are too.
  useForcedDarkTheme(isFramed && isFocused);
  useEffect(() => dismissStatusToasts(), []);
  usePlayEvent(engine, (event) => {
    if (event.type === "navigate") selection.selectThread();
    const hotspotId = event.type === "tap" ? event.hotspotId : null;
    if (hotspotId !== null) setTappedHotspotIds((ids) => [...ids, hotspotId]);
  });

  return (
    <View style={styles.page}>
      <Stack.Screen options={STACK_OPTIONS} />
      {isFocused && <SystemBars hidden />}
      <Column role="main" gap={0} fill>
        {isFramed && (
          <PlayToolbar screenName={screen?.name ?? ""} parents={parents} commands={commands} />
        )}
        <Column gap={0} fill>
          <PlayStage engine={engine} onExit={exitPlay}>
            {isCommenting && <PlayPinLayer engine={engine} selection={selection} />}
          </PlayStage>
          {!isFramed && <ExitHint />}
          {!isFramed && !isCommenting && (
            <PlayMenu engine={engine} title={screen?.name ?? project.name} commands={commands} />
          )}
        </Column>
        {isCommenting && !isFramed && <CommentLoadFailure />}
        {isCommenting && !isFramed && <CommentModeBar onDone={toggleCommenting} />}
      </Column>
      {isCommenting && !isFramed && <CommentSheet selection={selection} />}
      {isCommenting && isFramed && screen && (
        <CommentPanel selection={selection} screenId={screen.id} />
      )}
      {screen && hasApiPanel && !isCommenting && (isApiSheetOpen || !isCompact) && (
        <PlayApiPanel
          screenId={screen.id}
          tappedHotspotIds={tappedHotspotIds}
          onCloseSheet={() => setIsApiSheetOpen(false)}
        />
      )}
    </View>
  );
}

function PlayerPage(props: PlayerProps): ReactNode {
  const project = useProjectSettings();
  if (props.view.screens.length > 0) return <Player key={props.startScreenId} {...props} />;
  const projectHref = paths.project(project.id);
  return (
    <Page title="Play" parents={[getProjectLink(project)]} backHref={projectHref}>
      <EmptyState
        icon={Images}
        title="No screens yet"
        description="There is nothing to play until this project has a screen."
      >
        <Button label="Go to Screens" onPress={() => router.dismissTo(projectHref)} />
      </EmptyState>
    </Page>
  );
}

export function PlayPage(): ReactNode {
  const { from, version: versionId } = useLocalSearchParams<{ from?: string; version?: string }>();
  const currentView = useProjectView();
  if (!versionId) return <PlayerPage view={currentView} startScreenId={from} />;
  return (
    <VersionLoader key={versionId} title="Play" versionId={versionId}>
      {({ version, snapshot }) => (
        <PlayerPage view={snapshot} version={version} startScreenId={from} />
      )}
    </VersionLoader>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, flexDirection: "row" } });
