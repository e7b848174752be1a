import { fillArea } from "@taptrail/core/play/viewport";
import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import type { TesterTest } from "@taptrail/core/recording/tester-test";
import { useCallback, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlayStage } from "@/features/play/play-stage";
import { useSystemBack } from "@/features/play/use-system-back";
import { useIsCompact, useIsLandscapePhone } from "@/ui/density";
import { Column } from "@/ui/stack";
import { LAYOUT } from "@/ui/theme/tokens";
import { TaskControls } from "./task-controls";
import { TaskPanel } from "./task-panel";

/** The prototype, with the task and its controls around it and never over it. */
export function TaskScreen({ flow, test }: { flow: TesterFlow; test: TesterTest }): ReactNode {
  const isCompact = useIsCompact();
  const isLandscape = useIsLandscapePhone();
  const isStacked = isCompact && !isLandscape;
  const { viewport } = test.prototype;
  const offerToGiveUp = useCallback(() => flow.setStuck(!flow.getState().hasReachedGoal), [flow]);
  useSystemBack(flow.engine, offerToGiveUp);

  const panel = <TaskPanel flow={flow} task={test.task} />;
  const controls = <TaskControls flow={flow} />;
  return (
    <View role="main" style={styles.screen(isStacked)}>
      {isStacked ? (
        panel
      ) : (
        <View style={styles.sideColumn(isLandscape)}>
          {panel}
          {controls}
        </View>
      )}
      <Column
        fill
        onLayout={({ nativeEvent }) =>
          flow.setViewport(isCompact ? fillArea(viewport, nativeEvent.layout) : viewport)
        }
      >
        <PlayStage engine={flow.engine} />
      </Column>
      {isStacked && controls}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: (isStacked: boolean) => ({ flex: 1, flexDirection: isStacked ? "column" : "row" }),
  sideColumn: (isLandscape: boolean) => ({
    width: isLandscape ? LAYOUT.landscapePanelWidth : LAYOUT.inspectorWidth,
  }),
});
