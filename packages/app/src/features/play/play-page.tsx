import { createPlayEngine, type PlayEngine } from "@taptrail/core/play/engine";
import { createPrototype } from "@taptrail/core/play/prototype";
import { router, Stack, useIsFocused, useLocalSearchParams } from "expo-router";
import Images from "lucide-react-native/icons/images";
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
import { usePermission, useProject, useProjectSettings, useProjectView } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { PlayApiPanel } from "@/features/api-docs/play-api-panel";
import { useCommands } from "@/layout/command-registry";
import { goBack } from "@/layout/go-back";
import { Page } from "@/layout/page";
import { useDocumentTitle } from "@/layout/use-document-title";
import { compactCommands } from "@/ui/command";
import { Button } from "@/ui/controls/button";
import { dismissStatusToasts } from "@/ui/overlays/toast";
import { Column } from "@/ui/stack";
import { EmptyState } from "@/ui/states";
import { ExitHint } from "./exit-hint";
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

/** An engine that follows the project as it is edited. */
function useProjectEngine(startScreenId?: string): PlayEngine {
  const view = useProjectView();
  const prototype = useMemo(() => createPrototype(view), [view]);
  const [engine] = useState(() => createPlayEngine(prototype, { startScreenId }));
  useEffect(() => engine.updatePrototype(prototype), [engine, prototype]);
  return engine;
}

function Player({ startScreenId }: { startScreenId?: string }): ReactNode {
  const project = useProjectSettings();
  const isFramed = useIsFramed();
  const isFocused = useIsFocused();
  const canEdit = usePermission("content.write");
  const engine = useProjectEngine(startScreenId);
  const screen = useSyncExternalStore(engine.subscribe, engine.getCurrentScreen);
  const [tappedHotspotIds, setTappedHotspotIds] = useState<string[]>([]);
  const leavePage = useCallback(() => goBack(paths.project(project.id)), [project.id]);
  const exitPlay = useSystemBack(engine, leavePage);

  function restartPlay(): void {
    setTappedHotspotIds([]);
    engine.restart();
  }

  const commands = compactCommands([
    canEdit &&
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
  useDocumentTitle("Play", project.name);
  useEffect(() => dismissStatusToasts(), []);
  usePlayEvent(engine, (event) => {
    const hotspotId = event.type === "tap" ? event.hotspotId : null;
    if (hotspotId !== null) setTappedHotspotIds((ids) => [...ids, hotspotId]);
  });

  return (
    <View style={styles.page}>
      <Stack.Screen options={STACK_OPTIONS} />
      {isFocused && <SystemBars hidden />}
      <Column role="main" gap={0} fill>
        {isFramed && <PlayToolbar screenName={screen?.name ?? ""} commands={commands} />}
        <Column gap={0} fill>
          <PlayStage engine={engine} onExit={exitPlay} />
          <ExitHint />
        </Column>
      </Column>
      {screen && <PlayApiPanel screenId={screen.id} tappedHotspotIds={tappedHotspotIds} />}
    </View>
  );
}

export function PlayPage(): ReactNode {
  const { from } = useLocalSearchParams<{ from?: string }>();
  const project = useProjectSettings();
  const screens = useProject((projectView) => projectView.screens);
  if (screens.length > 0) return <Player key={from} startScreenId={from} />;
  const projectHref = paths.project(project.id);
  return (
    <Page title="Play" subtitle={project.name} backHref={projectHref}>
      <EmptyState
        icon={Images}
        title="No screens yet"
        description="There is nothing to play until this project has a screen."
      >
        <Button label="Go to the project" onPress={() => router.dismissTo(projectHref)} />
      </EmptyState>
    </Page>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, flexDirection: "row" } });
