import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import { getPinShape, PIN_SIZE, PIN_TARGET_SIZE } from "@taptrail/core/comments/pin-shape";
import { getCommenterName, getLeadComment, getThreadTitle } from "@taptrail/core/comments/threads";
import type { Point } from "@taptrail/core/geometry/rect";
import type { ScreenPoint } from "@taptrail/core/play/engine";
import type { Thread } from "@taptrail/protocol/comments";
import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { Touchable } from "@/ui/controls/touchable";
import { PlainView } from "@/ui/plain-view";
import { Text } from "@/ui/text";
import type { CommentSelection } from "./use-comment-selection";

const CENTERED: ViewStyle = { alignItems: "center", justifyContent: "center" };
const TARGET_STYLE: ViewStyle = {
  ...CENTERED,
  width: PIN_TARGET_SIZE,
  height: PIN_TARGET_SIZE,
  borderRadius: PIN_SIZE,
};

/** Shows the number that visitors see on their link. A thread has none until the server stores it. */
export function PinHead({ thread, style }: { thread?: Thread; style: ViewStyle }): ReactNode {
  const backgroundColor = thread?.isResolved ? MARK_COLORS.resolvedComment : MARK_COLORS.comment;
  return (
    <PlainView
      aria-hidden
      style={{ ...CENTERED, width: PIN_SIZE, height: PIN_SIZE, backgroundColor, ...style }}
    >
      <Text size="caption" font="medium" tone="onDestructive" allowFontScaling={false}>
        {thread?.number || "+"}
      </Text>
    </PlainView>
  );
}

interface CommentPinProps {
  /** In the parent's coordinates. */
  point: Point;
  areaWidth: number;
  /** Undefined for the spot of a comment that is being written. */
  thread?: Thread;
  isSelected?: boolean;
  onPress?(): void;
}

function CommentPin({ point, areaWidth, thread, isSelected, onPress }: CommentPinProps): ReactNode {
  const { left, top, cornerRadii } = getPinShape(point, areaWidth);
  const outerShadow = isSelected ? `0 0 0 6px ${MARK_COLORS.comment}66` : "0 2px 8px 1px #00000055";
  const boxShadow = `0 0 0 2px ${MARK_COLORS.halo}, ${outerShadow}`;
  const head = <PinHead thread={thread} style={{ ...cornerRadii, boxShadow }} />;
  return (
    <PlainView
      pointerEvents={onPress ? "auto" : "none"}
      style={{ ...TARGET_STYLE, position: "absolute", left, top, zIndex: isSelected ? 2 : 1 }}
    >
      {thread ? (
        <Touchable
          label={`${getThreadTitle(thread)} by ${getCommenterName(getLeadComment(thread))}`}
          feedback="fade"
          onPress={onPress}
          style={TARGET_STYLE}
        >
          {head}
        </Touchable>
      ) : (
        head
      )}
    </PlainView>
  );
}

interface CommentPinsProps {
  selection: CommentSelection;
  areaWidth: number;
  /** Where a pin is in the parent, or null when it is out of sight. */
  projectPin(pin: ScreenPoint): Point | null;
}

export function CommentPins({ selection, areaWidth, projectPin }: CommentPinsProps): ReactNode {
  const newPoint = selection.newSpot && projectPin(selection.newSpot);
  return (
    <>
      {selection.pinnedThreads.flatMap((thread) => {
        const point = projectPin(thread);
        if (!point) return [];
        return (
          <CommentPin
            key={thread.id}
            point={point}
            areaWidth={areaWidth}
            thread={thread}
            isSelected={thread === selection.thread}
            onPress={() => selection.selectThread(thread.id)}
          />
        );
      })}
      {newPoint && <CommentPin point={newPoint} areaWidth={areaWidth} isSelected />}
    </>
  );
}
