import type { ScreenGroup } from "@taptrail/core/documents/project-view";
import { getGroupName } from "@taptrail/core/screens/grid-rows";
import { buildStepEdits } from "@taptrail/core/screens/move";
import type { Screen } from "@taptrail/protocol/entities/screen";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { StyleSheet } from "react-native-unistyles";
import { useProjectView } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { SmallThumbnail } from "@/features/screen-picker/small-thumbnail";
import { createKeyProps } from "@/ui/controls/key-handler";
import { Icon } from "@/ui/icon";
import { Pill } from "@/ui/pill";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";

export const REORDER_ROW_HEIGHT = 60;

export function ReorderHeader({ group }: { group: ScreenGroup }): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" aria-level={2} size="small" tone="muted" font="medium" numberOfLines={1}>
        {getGroupName(group)}
      </Text>
    </View>
  );
}

interface ReorderRowProps {
  screen: Screen;
  onDragStart(): void;
}

/** The handle is also a slider, which the arrow keys and screen readers step through positions. */
export function ReorderRow({ screen, onDragStart }: ReorderRowProps): ReactNode {
  const view = useProjectView();
  const applyEdits = useApplyEdits();
  const startDrag = useReorderableDrag();
  const moveScreen = (step: -1 | 1): boolean => applyEdits(buildStepEdits(view, [screen], step));
  const position = view.screens.findIndex(({ id }) => id === screen.id) + 1;
  return (
    <Row gap={12} style={styles.row}>
      <SmallThumbnail image={screen} />
      <Row fill>
        <Text numberOfLines={1}>{screen.name}</Text>
        {screen.id === view.project.startScreenId && <Pill tone="accent" label="Start" />}
      </Row>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={`Position of ${screen.name}`}
        aria-valuemin={1}
        aria-valuemax={view.screens.length}
        aria-valuenow={position}
        aria-valuetext={`${position} of ${view.screens.length}`}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          moveScreen(nativeEvent.actionName === "increment" ? 1 : -1)
        }
        {...createKeyProps({ ArrowUp: () => moveScreen(-1), ArrowDown: () => moveScreen(1) })}
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => {
          onDragStart();
          startDrag();
        }}
        style={styles.handle}
      >
        <Icon icon={GripVertical} tone="muted" />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    height: REORDER_ROW_HEIGHT,
    justifyContent: "flex-end",
    paddingHorizontal: 16,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
  row: {
    height: REORDER_ROW_HEIGHT,
    paddingLeft: 16,
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.page,
  },
  handle: {
    width: 56,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    _web: {
      touchAction: "none",
      userSelect: "none",
      WebkitUserSelect: "none",
      cursor: "grab",
      outlineOffset: -4,
    },
  },
}));
