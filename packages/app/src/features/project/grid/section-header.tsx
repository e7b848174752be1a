import type { ScreenGroup } from "@taptrail/core/documents/project-view";
import { getGroupKey, getGroupName } from "@taptrail/core/screens/grid-rows";
import { formatCount } from "@taptrail/core/text/format";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity, useIsCompact } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { MenuButton } from "@/ui/overlays/menu";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useSectionCommands } from "../commands/use-section-commands";
import { useGridState, useGridStore } from "../grid-store";

interface SectionHeaderProps {
  group: ScreenGroup;
  isDropTarget: boolean;
}

export function SectionHeader({ group, isDropTarget }: SectionHeaderProps): ReactNode {
  const isCompact = useIsCompact();
  const { controlHeight } = useDensity();
  const { toggleSection } = useGridStore();
  const commands = useSectionCommands(group);
  const groupKey = getGroupKey(group);
  const isCollapsed = useGridState((state) => state.collapsedKeys.has(groupKey));
  const name = getGroupName(group);
  return (
    <Row gap={0} style={[styles.header(isCompact), isDropTarget && styles.dropTarget]}>
      <Touchable
        label={`${name}, ${formatCount(group.screens.length, "screen")}`}
        aria-expanded={!isCollapsed}
        onPress={() => toggleSection(groupKey)}
        style={styles.toggle(controlHeight)}
      >
        <Icon icon={isCollapsed ? ChevronRight : ChevronDown} tone="muted" size={16} />
        <Text font="medium" numberOfLines={1}>
          {name}
        </Text>
        <Text tone="muted" isTabular style={styles.count}>
          {group.screens.length}
        </Text>
      </Touchable>
      <MenuButton
        title={name}
        label={`Actions for section ${name}`}
        tone="muted"
        commands={commands}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: (isCompact: boolean) => ({
    height: 44,
    justifyContent: isCompact ? "space-between" : "flex-start",
    marginLeft: -8,
    marginRight: -10,
    borderRadius: RADIUS.card,
  }),
  dropTarget: { backgroundColor: theme.colors.selected },
  toggle: (minHeight: number) => ({
    minHeight,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  }),
  count: { flexShrink: 0 },
}));
