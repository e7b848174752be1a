import type { Size } from "@taptrail/core/geometry/rect";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { fillArea } from "@taptrail/core/play/viewport";
import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import type { TesterTest } from "@taptrail/core/recording/tester-test";
import { describeTaskStatus } from "@taptrail/core/recording/tester-text";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from "react-native";
import { SystemBars } from "react-native-edge-to-edge";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { PlayStage } from "@/features/play/play-stage";
import { useSystemBack } from "@/features/play/use-system-back";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { Sheet } from "@/ui/overlays/sheet";
import { Column } from "@/ui/stack";
import { LAYOUT } from "@/ui/theme/tokens";
import { FloatingControl } from "./floating-control";
import { TaskButtons, TaskText } from "./task-panel";
import { useTesterState } from "./use-tester-state";

interface TaskScreenProps {
  flow: TesterFlow<PlayEngine>;
  test: TesterTest;
  leaveLabel: string;
  onLeave(): void;
}

/** The prototype. The task is beside it when wide, and behind the floating control on a phone. */
export function TaskScreen({ flow, test, leaveLabel, onLeave }: TaskScreenProps): ReactNode {
  const [engine] = useState(flow.getEngine);
  const isCompact = useIsCompact();
  const windowSize = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const status = useTesterState(flow, (state) => describeTaskStatus(state, test));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { viewport } = test.prototype;

  const openSheet = useCallback(() => {
    engine.setPaused(true);
    setIsSheetOpen(true);
  }, [engine]);
  const offerToGiveUp = useCallback(() => {
    flow.setStuck(!flow.getState().hasReachedGoal);
    if (isCompact) openSheet();
  }, [flow, isCompact, openSheet]);
  useSystemBack(engine, offerToGiveUp);
  useEffect(() => AccessibilityInfo.announceForAccessibility(status), [status]);

  function closeSheet(): void {
    engine.setPaused(false);
    flow.setStuck(false);
    setIsSheetOpen(false);
  }

  function reportViewport(area: Size): void {
    flow.setViewport(isCompact ? fillArea(viewport, area) : viewport);
  }

  return (
    <View role="main" style={styles.screen}>
      {isCompact ? (
        <SystemBars hidden />
      ) : (
        <Column gap={16} style={styles.sideColumn(bottom)}>
          <ScrollView alwaysBounceVertical={false}>
            <TaskText flow={flow} test={test} />
          </ScrollView>
          <TaskButtons flow={flow} />
        </Column>
      )}
      <Column fill onLayout={({ nativeEvent }) => reportViewport(nativeEvent.layout)}>
        <PlayStage engine={engine} />
      </Column>
      {isCompact && <FloatingControl flow={flow} viewport={windowSize} onShowTask={openSheet} />}
      {isSheetOpen && (
        <Sheet title={test.title} onClose={closeSheet}>
          <TaskText flow={flow} test={test} />
          <Column>
            <TaskButtons flow={flow} onClose={closeSheet} />
            <Button variant="ghost" tone="muted" label={leaveLabel} onPress={onLeave} />
          </Column>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: "row" },
  sideColumn: (bottomInset: number) => ({
    width: LAYOUT.inspectorWidth,
    padding: 24,
    paddingBottom: Math.max(bottomInset, 24),
  }),
});
