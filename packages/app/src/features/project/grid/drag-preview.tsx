import type { Size } from "@taptrail/core/geometry/rect";
import { formatCount } from "@taptrail/core/text/format";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProject } from "@/data/page-scope";
import { FramedThumbnail } from "@/features/screen-picker/framed-thumbnail";
import { Pill } from "@/ui/pill";
import { RADIUS } from "@/ui/theme/tokens";
import { useGridState } from "../grid-store";

/** The first dragged screen, reduced so that the drop indicator stays visible. */
export function DragPreview({ width, height }: Size): ReactNode {
  const draggedIds = useGridState((state) => state.draggedIds);
  const screen = useProject((view) => view.screensById.get(draggedIds[0] ?? ""));
  if (!screen) return null;
  return (
    <View style={styles.preview}>
      <FramedThumbnail image={screen} width={width} height={height} />
      {draggedIds.length > 1 && (
        <View style={styles.count}>
          <Pill tone="accent" label={formatCount(draggedIds.length, "screen")} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  preview: {
    opacity: 0.92,
    borderRadius: RADIUS.card,
    boxShadow: theme.overlayShadow,
    transform: [{ scale: 0.6 }, { rotate: "2deg" }],
  },
  count: { position: "absolute", top: 8, left: 8 },
}));
