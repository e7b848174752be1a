import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import { getHotspotTargetName } from "@taptrail/core/documents/project-view";
import { describeHotspot } from "@taptrail/core/editor/descriptions";
import { getMarkKind, type MarkKind } from "@taptrail/core/editor/overlay/shapes";
import { includesId, type Scene } from "@taptrail/core/editor/scene";
import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProjectView } from "@/data/page-scope";
import { Touchable } from "@/ui/controls/touchable";
import { PlainView } from "@/ui/plain-view";
import { Text } from "@/ui/text";
import { THEMES } from "@/ui/theme/tokens";
import type { Camera } from "../state/camera";
import { useEditor } from "../state/editor-context";
import type { EditorStore } from "../state/editor-store";
import { LAYER_STYLE } from "./layer-style";

/** A smaller hotspot has its label above it, and only while selected, hovered or unlinked. */
const MIN_LABELLED_SIZE = { width: 84, height: 26 };

// White text on the hotspot blue has a contrast below 4.5.
const LABEL_COLORS = { ...MARK_COLORS, hotspot: THEMES.light.colors.accent };

interface LabelProps {
  text: string;
  kind: MarkKind;
  isInside: boolean;
}

const Label = memo(function Label({ text, kind, isInside }: LabelProps): ReactNode {
  return (
    <View aria-hidden style={isInside ? styles.inside : styles.above}>
      <View style={styles.label(LABEL_COLORS[kind])}>
        <Text font="medium" numberOfLines={1} allowFontScaling={false} style={styles.labelText}>
          {text}
        </Text>
      </View>
    </View>
  );
});

interface FocusTargetProps {
  hotspotId: string;
  label: string;
  isSelected: boolean;
  store: EditorStore;
}

const FocusTarget = memo(function FocusTarget({
  hotspotId,
  label,
  isSelected,
  store,
}: FocusTargetProps): ReactNode {
  const selectHotspot = (): void => store.selectHotspots([hotspotId]);
  return (
    <Touchable
      label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={selectHotspot}
      onAccessibilityTap={selectHotspot}
      style={styles.focusTarget}
    />
  );
});

interface MarkerProps extends Omit<FocusTargetProps, "hotspotId"> {
  hotspot: Hotspot;
  kind: MarkKind;
  targetName: string;
  isHovered: boolean;
  hasRoomForLabel: boolean;
  camera: Camera;
}

/** Reads no context, so that an edit renders only the markers that it changes. */
const Marker = memo(function Marker({
  hotspot,
  kind,
  targetName,
  isHovered,
  hasRoomForLabel,
  camera,
  ...focusProps
}: MarkerProps): ReactNode {
  const hasLabel = hasRoomForLabel || focusProps.isSelected || isHovered || kind === "unlinked";
  return (
    <PlainView
      onFocus={() => camera.revealRect(hotspot)}
      style={{
        position: "absolute",
        left: `${hotspot.x * 100}%`,
        top: `${hotspot.y * 100}%`,
        width: `${hotspot.w * 100}%`,
        height: `${hotspot.h * 100}%`,
      }}
    >
      <FocusTarget hotspotId={hotspot.id} {...focusProps} />
      {hasLabel && <Label text={targetName} kind={kind} isInside={hasRoomForLabel} />}
    </PlainView>
  );
});

interface HotspotMarkersProps {
  scene: Scene;
  hoveredRect: Rect | null;
}

/** Each hotspot's label, and a control that makes it reachable by keyboard and screen reader. */
export function HotspotMarkers({ scene, hoveredRect }: HotspotMarkersProps): ReactNode {
  const view = useProjectView();
  const { store, camera } = useEditor();
  const { frame, hotspots, selection } = scene;
  return (
    <PlainView style={{ ...LAYER_STYLE, ...frame }}>
      {hotspots.map((hotspot) => (
        <Marker
          key={hotspot.id}
          hotspot={hotspot}
          kind={getMarkKind(view, hotspot)}
          label={describeHotspot(view, hotspot)}
          targetName={getHotspotTargetName(view, hotspot)}
          isSelected={includesId(selection, hotspot.id)}
          isHovered={hotspot === hoveredRect}
          hasRoomForLabel={
            hotspot.w * frame.width >= MIN_LABELLED_SIZE.width &&
            hotspot.h * frame.height >= MIN_LABELLED_SIZE.height
          }
          store={store}
          camera={camera}
        />
      ))}
    </PlainView>
  );
}

const styles = StyleSheet.create({
  focusTarget: { flex: 1, borderRadius: 5, _web: { outlineOffset: 4 } },
  inside: { position: "absolute", top: 4, left: 4, right: 4, alignItems: "flex-end" },
  above: {
    position: "absolute",
    bottom: "100%",
    left: -36,
    right: -36,
    alignItems: "center",
    paddingBottom: 7,
  },
  label: (backgroundColor: string) => ({
    maxWidth: "100%",
    paddingHorizontal: 5,
    borderRadius: 4,
    backgroundColor,
  }),
  labelText: { maxWidth: 104, fontSize: 11, lineHeight: 18, color: MARK_COLORS.halo },
});
