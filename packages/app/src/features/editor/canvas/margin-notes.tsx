import { getScrollThumb } from "@taptrail/core/editor/canvas-controls";
import { getCanvasCenter, toCanvasRect } from "@taptrail/core/editor/canvas-space";
import { describeSharing, describeTimer } from "@taptrail/core/editor/descriptions";
import { getFoldTop } from "@taptrail/core/editor/overlay/shapes";
import { getBounds, groupIntoRows } from "@taptrail/core/geometry/rect-math";
import type { Scene } from "@taptrail/core/editor/scene";
import { isShared } from "@taptrail/core/editor/sharing";
import Layers from "lucide-react-native/icons/layers";
import Timer from "lucide-react-native/icons/timer";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProjectView } from "@/data/page-scope";
import { Pill } from "@/ui/pill";
import { PlainView } from "@/ui/plain-view";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";

const NOTE_HEIGHT = 20;
const SHARING_NOTE_WIDTH = 180;

const MemoizedPill = memo(Pill);

/** What surrounds the image: notes on its timer, fold and shared rows, and the scroll thumb. */
export function MarginNotes({ scene }: { scene: Scene }): ReactNode {
  const view = useProjectView();
  const { screen, frame, layout, hotspots } = scene;
  const imageRight = frame.left + frame.width;
  const isWideMargin = layout.canvas.width - imageRight >= SHARING_NOTE_WIDTH;
  const sharedRows = groupIntoRows(hotspots.filter((hotspot) => isShared(view, hotspot)));
  const foldTop = getFoldTop(scene);
  const thumb = getScrollThumb(scene);

  return (
    <>
      {(screen.timerMs !== null || screen.isLoading) && (
        <PlainView
          style={{
            position: "absolute",
            left: frame.left,
            top: frame.top - NOTE_HEIGHT - 4,
            width: frame.width,
          }}
        >
          <MemoizedPill
            tone={
              screen.timerMs !== null && view.screensById.has(screen.timerTargetId ?? "")
                ? "accent"
                : "danger"
            }
            icon={Timer}
            label={describeTimer(view, screen)}
          />
        </PlainView>
      )}
      {foldTop !== null && (
        <PlainView
          style={{
            position: "absolute",
            left: imageRight + (isWideMargin ? 14 : 3),
            top: foldTop - (isWideMargin ? 8 : NOTE_HEIGHT),
          }}
        >
          <Text size="caption" tone="muted" numberOfLines={1} allowFontScaling={false}>
            Fold
          </Text>
        </PlainView>
      )}
      {isWideMargin &&
        sharedRows.map((row) => (
          <PlainView
            key={row[0].id}
            style={{
              position: "absolute",
              left: imageRight + 14,
              top: getCanvasCenter(toCanvasRect(getBounds(row), frame)).top - NOTE_HEIGHT / 2,
            }}
          >
            <MemoizedPill tone="shared" icon={Layers} label={describeSharing(view, row)} />
          </PlainView>
        ))}
      {thumb && (
        <PlainView style={{ position: "absolute", right: 3, top: thumb.top, height: thumb.height }}>
          <View style={styles.thumb} />
        </PlainView>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  thumb: {
    flex: 1,
    width: 6,
    borderRadius: RADIUS.full,
    backgroundColor: theme.colors.fieldOutline,
  },
}));
