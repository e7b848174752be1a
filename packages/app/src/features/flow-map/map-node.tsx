import { getCaptionStyle } from "@taptrail/core/flow/caption-style";
import type { FlowNode } from "@taptrail/core/flow/node-layout";
import type { Spacing } from "@taptrail/core/flow/spacing";
import { fitName } from "@taptrail/core/text/fit-name";
import { formatSeconds } from "@taptrail/core/text/format";
import Flag from "lucide-react-native/icons/flag";
import Timer from "lucide-react-native/icons/timer";
import { memo, useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FramedThumbnail, RING_OUTSET } from "@/features/screen-picker/framed-thumbnail";
import { Touchable } from "@/ui/controls/touchable";
import { useIsLargeText } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { Pill } from "@/ui/pill";
import { PlainView } from "@/ui/plain-view";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { isFocusVisible } from "@/platform/focus-visible";
import type { NodeHandlers } from "./use-node-interaction";

const MIN_PILL_SCALE = 0.85;
const TOUCH_TARGET_SIZE = 44;

interface MapNodeProps {
  node: FlowNode;
  scale: number;
  spacing: Spacing;
  isStart: boolean;
  isActive: boolean;
  isFocused: boolean;
  isDimmed: boolean;
  handlers: NodeHandlers;
}

function NodeCaption({
  node,
  scale,
  spacing,
  isStart,
}: Pick<MapNodeProps, "node" | "scale" | "spacing" | "isStart">): ReactNode {
  // Large text would break a word across two lines.
  const isLargeText = useIsLargeText();
  const captionStyle = getCaptionStyle(scale, spacing);
  if (!captionStyle) return null;
  const { captionOverhang, captionPadding } = spacing;
  const width = (node.w + 2 * captionOverhang) * scale;
  const { fontSize, lineCount } = fitName(
    node.screen.name,
    width - 2 * captionPadding,
    captionStyle,
  );
  const { timerMs } = node.screen;
  const hasPills = scale >= MIN_PILL_SCALE;
  return (
    <PlainView
      aria-hidden
      style={{
        position: "absolute",
        bottom: node.h * scale + captionStyle.fontSize / 2,
        left: -captionOverhang * scale,
        width,
        paddingHorizontal: captionPadding,
        minHeight: hasPills ? 20 : 0,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: hasPills ? 6 : 2,
      }}
    >
      {isStart && !hasPills && <Icon icon={Flag} tone="accent" size={fontSize} />}
      {timerMs !== null && !hasPills && <Icon icon={Timer} tone="muted" size={fontSize} />}
      <Text
        font="medium"
        tone={node.isOrphan ? "warning" : "text"}
        isCentered
        numberOfLines={isLargeText ? 1 : lineCount}
        style={styles.caption(fontSize, captionStyle.lineHeight)}
      >
        {node.screen.name}
      </Text>
      {isStart && hasPills && <Pill tone="accent" label="Start" />}
      {timerMs !== null && hasPills && <Pill label={formatSeconds(timerMs)} />}
    </PlainView>
  );
}

export const MapNode = memo(function MapNode({
  node,
  scale,
  spacing,
  isStart,
  isActive,
  isFocused,
  isDimmed,
  handlers,
}: MapNodeProps): ReactNode {
  const buttonRef = useRef<View>(null);
  useEffect(() => {
    if (isFocused) buttonRef.current?.focus();
  }, [isFocused]);

  const label = [node.screen.name, isStart && "start screen", node.isOrphan && "not reachable"]
    .filter(Boolean)
    .join(", ");
  const width = Math.round(node.w * scale);
  const touchOutset = Math.min((TOUCH_TARGET_SIZE - width) / 2, spacing.captionOverhang * scale);
  return (
    <PlainView
      style={{
        position: "absolute",
        left: Math.round(node.x * scale),
        top: Math.round(node.y * scale),
      }}
    >
      <NodeCaption node={node} scale={scale} spacing={spacing} isStart={isStart} />
      <Touchable
        ref={buttonRef}
        label={label}
        feedback="fade"
        onPress={() => handlers.onPress(node)}
        onHoverIn={() => handlers.onHover(node)}
        onHoverOut={() => handlers.onHover(null)}
        onLongPress={() => handlers.onHover(isActive ? null : node)}
        onFocus={() => isFocusVisible() && handlers.onKeyboardFocus(node)}
        onBlur={() => handlers.onBlur(node)}
        style={[styles.button, isDimmed && styles.dimmed]}
      >
        {touchOutset > 0 && (
          <PlainView
            style={{
              position: "absolute",
              top: 0,
              bottom: 0,
              left: -touchOutset,
              right: -touchOutset,
            }}
          />
        )}
        {node.isOrphan && <View style={styles.orphanOutline(width < TOUCH_TARGET_SIZE)} />}
        <FramedThumbnail
          image={node.screen}
          width={width}
          height={Math.floor(node.h * scale)}
          isSelected={isActive}
        />
      </Touchable>
    </PlainView>
  );
});

const styles = StyleSheet.create((theme) => ({
  button: { borderRadius: RADIUS.card, _web: { outlineOffset: RING_OUTSET - 1 } },
  dimmed: { opacity: 0.4 },
  caption: (fontSize: number, lineHeight: number) => ({ fontSize, lineHeight }),
  orphanOutline: (isSmall: boolean) => ({
    position: "absolute",
    inset: isSmall ? -3 : -RING_OUTSET,
    borderWidth: isSmall ? 1 : 2,
    borderStyle: "dashed",
    borderRadius: isSmall ? RADIUS.control : RADIUS.card + RING_OUTSET,
    borderColor: theme.colors.warning,
  }),
}));
