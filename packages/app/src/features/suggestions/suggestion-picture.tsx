import { clamp, getCenter, type Size } from "@taptrail/core/geometry/rect";
import { getBounds } from "@taptrail/core/geometry/rect-math";
import type { Suggestion } from "@taptrail/core/suggestions/suggestion";
import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { resolveViewport } from "@taptrail/core/play/viewport";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ScreenPicture } from "@/features/images/screen-picture";
import { PlainView } from "@/ui/plain-view";
import { RADIUS } from "@/ui/theme/tokens";
import { SuggestedBox } from "./suggested-box";

/** The crop shows at most this many points of the design's width, so that its text stays legible. */
const MAX_SHOWN_WIDTH = 390;
const CROP_MARGIN = 4;

function listRects({ links, bars }: Suggestion, screen: Screen): Rect[] {
  if (links.length > 0) return links.filter((link) => link.screen === screen);
  return [{ x: 0, y: 0, w: 1, h: (bars[0]?.heightPx ?? 0) / screen.height }];
}

/** The part of its first screen that a suggestion concerns. */
export function SuggestionPicture({
  suggestion,
  width,
  height,
}: { suggestion: Suggestion } & Size): ReactNode {
  const screen = (suggestion.links[0] ?? suggestion.bars[0])?.screen;
  if (!screen) return null;
  const rects = listRects(suggestion, screen);
  const bounds = getBounds(rects);
  const center = getCenter(bounds);
  const pictureWidth = width * Math.max(resolveViewport(null, [screen]).width / MAX_SHOWN_WIDTH, 1);
  const pictureHeight = (pictureWidth * screen.height) / screen.width;
  // What is too wide for the crop shows its left end, where a bar has its first item.
  const preferredLeft = Math.min(
    center.x * pictureWidth - width / 2,
    bounds.x * pictureWidth - CROP_MARGIN,
  );
  const left = clamp(preferredLeft, 0, pictureWidth - width);
  // What is too tall for the crop shows its lower end, where a card has its label.
  const preferredTop = Math.max(
    center.y * pictureHeight - height / 2,
    (bounds.y + bounds.h) * pictureHeight - height + CROP_MARGIN,
  );
  const top = clamp(preferredTop, 0, Math.max(pictureHeight - height, 0));
  return (
    <View aria-hidden style={styles.frame(width, height)}>
      <PlainView style={{ position: "absolute", left: -left, top: -top }}>
        <ScreenPicture
          image={screen}
          width={pictureWidth}
          visibleRange={{ y: top / pictureHeight, h: height / pictureHeight }}
        />
        {rects.map((rect) => (
          <SuggestedBox key={`${rect.x} ${rect.y}`} rect={rect} />
        ))}
      </PlainView>
      <View style={styles.border} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (width: number, height: number) => ({
    width,
    height,
    overflow: "hidden",
    borderRadius: RADIUS.control,
    backgroundColor: theme.colors.field,
  }),
  border: {
    position: "absolute",
    inset: 0,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: theme.colors.divider,
  },
}));
