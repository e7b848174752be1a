import { findSpotAt, getRevealScrollY, projectPin } from "@taptrail/core/comments/play-pins";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { useEffect, useState, type ReactNode } from "react";
import { useSafeAreaInsets, type EdgeInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/ui/controls/button";
import { PlainView } from "@/ui/plain-view";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { COMMENT_HINT } from "./comment-panel";
import { CommentPins } from "./comment-pins";
import type { CommentSelection } from "./use-comment-selection";

interface PlayPinLayerProps {
  engine: PlayEngine;
  selection: CommentSelection;
}

/** Covers the play surface with its pins. While it is mounted, a tap on the surface starts a thread. */
export function PlayPinLayer({ engine, selection }: PlayPinLayerProps): ReactNode {
  const [screens, setScreens] = useState(engine.listPlacedScreens);
  const { startThread } = selection;
  const { screenId = "", x = 0, y = 0 } = selection.thread ?? {};
  useEffect(() => engine.subscribe(() => setScreens(engine.listPlacedScreens())), [engine]);
  useEffect(() => {
    engine.interceptTaps((point) => startThread(findSpotAt(engine.listPlacedScreens(), point)));
    return () => engine.interceptTaps(null);
  }, [engine, startThread]);
  useEffect(() => {
    const scrollY = getRevealScrollY(engine.listPlacedScreens(), { screenId, x, y });
    if (scrollY !== null) engine.scrollTo(scrollY);
  }, [engine, screenId, x, y]);

  return (
    <PlainView
      pointerEvents="box-none"
      style={{ position: "absolute", inset: 0, overflow: "hidden" }}
      onLayout={() => setScreens(engine.listPlacedScreens())}
    >
      <CommentPins
        selection={selection}
        areaWidth={screens.at(-1)?.layout.width ?? 0}
        projectPin={(pin) => projectPin(screens, pin)}
      />
    </PlainView>
  );
}

/** Sits below the prototype on a phone, so that the prototype's own bars stay in reach. */
export function CommentModeBar({ onDone }: { onDone(): void }): ReactNode {
  return (
    <Row style={styles.bar(useSafeAreaInsets())}>
      <Column fill>
        <Text>{COMMENT_HINT}</Text>
      </Column>
      <Button label="Done" onPress={onDone} />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: ({ left, right, bottom }: EdgeInsets) => ({
    paddingTop: 6,
    paddingBottom: Math.max(bottom, 6),
    paddingLeft: Math.max(left, 16),
    paddingRight: Math.max(right, 12),
    borderTopWidth: 1,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
  }),
}));
