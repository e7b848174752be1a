import { clamp, type Point, type Size } from "@taptrail/core/geometry/rect";
import type { ScreenPoint } from "@taptrail/core/play/engine";
import { fitViewport, resolveViewport } from "@taptrail/core/play/viewport";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { Pressable, ScrollView, View, type GestureResponderEvent } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useShallow } from "zustand/react/shallow";
import { useProject } from "@/data/page-scope";
import { ScreenPicture } from "@/features/images/screen-picture";
import { useIsCompact } from "@/ui/density";
import { PlainView } from "@/ui/plain-view";
import { CommentPins } from "./comment-pins";
import type { CommentSelection } from "./use-comment-selection";

const MARGIN = 16;
const SCROLL_THROTTLE_MS = 100;

interface CommentCanvasProps {
  screen: Screen;
  selection: CommentSelection;
}

function PinnedPicture({
  screen,
  selection,
  area,
}: CommentCanvasProps & { area: Size }): ReactNode {
  const viewport = useProject(
    useShallow((view) => resolveViewport(view.project.viewport, view.screens)),
  );
  // A wide window shows one viewport whole. A phone keeps the width, and scrolls.
  const maxHeight = useIsCompact() ? Infinity : area.height - 2 * MARGIN;
  const scrollRef = useRef<ScrollView>(null);
  const pictureRef = useRef<View>(null);
  const [scrollOffset, setScrollOffset] = useState(0);
  // A native scroll view ignores scrollTo until its content has a size.
  const [isLaidOut, setIsLaidOut] = useState(false);
  const { width } = fitViewport(viewport, { width: area.width - 2 * MARGIN, height: maxHeight });
  const height = (width * screen.height) / screen.width;
  const visibleRange = { y: scrollOffset / height, h: Math.min(area.height / height, 1) };
  const selectedY = selection.thread?.y;

  const revealPin = useEffectEvent((y: number) => {
    const offset = y * height - scrollOffset;
    if (offset < MARGIN || offset > area.height - 2 * MARGIN)
      scrollRef.current?.scrollTo({ y: y * height - area.height / 3, animated: false });
  });
  useEffect(() => {
    if (isLaidOut && selectedY !== undefined) revealPin(selectedY);
  }, [isLaidOut, selectedY]);

  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    pictureRef.current?.measure((_x, _y, _width, _height, left, top) => {
      // A press by keyboard or screen reader has no position, and takes the middle of the view.
      const point = pageX
        ? { x: (pageX - left) / width, y: (pageY - top) / height }
        : { x: 0.5, y: visibleRange.y + visibleRange.h / 2 };
      const { id: screenId, imageKey } = screen;
      selection.startThread({
        screenId,
        imageKey,
        x: clamp(point.x, 0, 1),
        y: clamp(point.y, 0, 1),
      });
    });
  }

  function projectPin({ screenId, x, y }: ScreenPoint): Point | null {
    return screenId === screen.id ? { x: x * width, y: y * height } : null;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => setIsLaidOut(true)}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={({ nativeEvent }) => setScrollOffset(Math.max(nativeEvent.contentOffset.y, 0))}
      contentContainerStyle={{
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        padding: MARGIN,
      }}
    >
      <PlainView style={{ boxShadow: "0 1px 8px rgba(0, 0, 0, 0.2)" }}>
        <Pressable
          ref={pictureRef}
          role="button"
          aria-label={`Add a comment on ${screen.name}`}
          onPress={handlePress}
          style={styles.picture}
        >
          <ScreenPicture image={screen} width={width} visibleRange={visibleRange} />
        </Pressable>
        <CommentPins selection={selection} areaWidth={width} projectPin={projectPin} />
      </PlainView>
    </ScrollView>
  );
}

/** A whole screen with its pins. A press on the picture starts a thread there. */
export function CommentCanvas(props: CommentCanvasProps): ReactNode {
  const [area, setArea] = useState<Size | null>(null);
  return (
    <View
      style={styles.canvas}
      // A browser measures a page that another one covers as empty.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setArea(layout)}
    >
      {area && <PinnedPicture key={props.screen.id} {...props} area={area} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  canvas: { flex: 1, backgroundColor: theme.colors.canvas },
  picture: { _web: { cursor: "crosshair" } },
}));
