import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import { describeTaskStatus } from "@taptrail/core/recording/tester-text";
import { useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "@/ui/controls/touchable";
import { useIsCompact, useIsLandscapePhone } from "@/ui/density";
import { Text } from "@/ui/text";
import { useTesterState } from "./use-tester-state";

const COLLAPSED_LINE_COUNT = 2;

/** The task, which a press unfolds on an upright phone. */
export function TaskPanel({ flow, task }: { flow: TesterFlow; task: string }): ReactNode {
  const isLandscape = useIsLandscapePhone();
  const isBar = useIsCompact() && !isLandscape;
  const status = useTesterState(flow, describeTaskStatus);
  const hasReachedGoal = useTesterState(flow, (state) => state.hasReachedGoal);
  const [isExpanded, setIsExpanded] = useState(false);
  useEffect(() => AccessibilityInfo.announceForAccessibility(status), [status]);

  const content = (
    <>
      <Text
        size={isBar ? "caption" : "label"}
        font="medium"
        tone={hasReachedGoal ? "success" : "muted"}
        numberOfLines={isBar ? 1 : undefined}
      >
        {status}
      </Text>
      <Text
        size={isBar ? "label" : "title"}
        numberOfLines={isBar && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {task}
      </Text>
    </>
  );
  return (
    <View style={[isBar ? styles.bar : styles.column, hasReachedGoal && styles.goalReached]}>
      <ScrollView alwaysBounceVertical={false}>
        {isBar ? (
          <Touchable
            label={`${status}: ${task}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.barContent}
          >
            {content}
          </Touchable>
        ) : (
          <View style={styles.columnContent}>{content}</View>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { maxHeight: "40%", borderBottomWidth: 1, borderColor: theme.colors.divider },
  barContent: { minHeight: 44, paddingHorizontal: 16, paddingVertical: 6 },
  column: { flex: 1 },
  columnContent: { gap: 4, padding: 24 },
  goalReached: { backgroundColor: theme.colors.successTint },
}));
