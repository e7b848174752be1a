import { isUnlinked } from "@taptrail/core/documents/project-view";
import type { GridRow } from "@taptrail/core/screens/grid-rows";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { usePermission, useProject, useProjectSettings } from "@/data/page-scope";
import { PlainView } from "@/ui/plain-view";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useGridState } from "../grid-store";
import { CardMouseArea } from "./card-mouse-area";
import { DropRow } from "./drag-and-drop";
import type { GridMetrics } from "./grid-metrics";
import { ScreenCard } from "./screen-card";
import { SectionHeader } from "./section-header";

const INDICATOR_WIDTH = 4;

interface RowProps {
  row: GridRow;
  metrics: GridMetrics;
}

function useDropColumn(row: GridRow): number | null {
  return useGridState(({ dropTarget }) =>
    dropTarget?.rowKey === row.key ? dropTarget.column : null,
  );
}

function HeaderRow({ row }: RowProps): ReactNode {
  return <SectionHeader group={row.group} isDropTarget={useDropColumn(row) !== null} />;
}

function EmptyRow({ row }: RowProps): ReactNode {
  const isDropTarget = useDropColumn(row) !== null;
  const canEdit = usePermission("content.write");
  return (
    <View style={[styles.emptySection, isDropTarget && styles.dropTarget]}>
      <Text size="label" tone="muted" isCentered>
        {canEdit
          ? "Move screens here, or add some from this section's menu"
          : "No screens in this section"}
      </Text>
    </View>
  );
}

function ScreensRow({ row, metrics }: RowProps): ReactNode {
  const project = useProjectSettings();
  const screensById = useProject((view) => view.screensById);
  const hotspotsByScreenId = useProject((view) => view.hotspotsByScreenId);
  const dropColumn = useDropColumn(row);
  const { gap, cardWidth, thumbnailHeight } = metrics;
  return (
    <PlainView style={{ flexDirection: "row", gap }}>
      {row.screens.map((screen) => {
        const hotspots = hotspotsByScreenId.get(screen.id) ?? [];
        return (
          <CardMouseArea key={screen.id} screenId={screen.id}>
            <ScreenCard
              screen={screen}
              width={cardWidth}
              thumbnailHeight={thumbnailHeight}
              isStart={screen.id === project.startScreenId}
              hotspotCount={hotspots.length}
              needsCheckCount={hotspots.filter((hotspot) => hotspot.needsCheck).length}
              unlinkedCount={hotspots.filter((hotspot) => isUnlinked(hotspot, screensById)).length}
            />
          </CardMouseArea>
        );
      })}
      {dropColumn !== null && (
        <PlainView
          style={{
            position: "absolute",
            left: dropColumn * (cardWidth + gap) - (gap + INDICATOR_WIDTH) / 2,
            width: INDICATOR_WIDTH,
            height: thumbnailHeight,
          }}
        >
          <View style={styles.dropIndicator} />
        </PlainView>
      )}
    </PlainView>
  );
}

const ROW_COMPONENTS = { header: HeaderRow, empty: EmptyRow, screens: ScreensRow };

export function GridRowView({ row, metrics }: RowProps): ReactNode {
  const RowContent = ROW_COMPONENTS[row.kind];
  return (
    <DropRow rowKey={row.key}>
      <PlainView style={{ height: row.height, paddingHorizontal: metrics.padding }}>
        <RowContent row={row} metrics={metrics} />
      </PlainView>
    </DropRow>
  );
}

const styles = StyleSheet.create((theme) => ({
  emptySection: {
    flex: 1,
    justifyContent: "center",
    marginBottom: 14,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADIUS.card,
    borderColor: theme.colors.outline,
  },
  dropTarget: { borderColor: theme.colors.accent, backgroundColor: theme.colors.selected },
  dropIndicator: { flex: 1, borderRadius: RADIUS.full, backgroundColor: theme.colors.accent },
}));
