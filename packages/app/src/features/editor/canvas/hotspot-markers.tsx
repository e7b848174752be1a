import { describeHotspot } from "@taptrail/core/editor/descriptions";
import { includesId } from "@taptrail/core/editor/scene";
import { omitScreenSwipes } from "@taptrail/core/screens/carousel";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useProjectView } from "@/data/page-scope";
import { Touchable } from "@/ui/controls/touchable";
import { PlainView } from "@/ui/plain-view";
import type { EditorCamera } from "../state/camera";
import { useEditor } from "../state/editor-context";
import type { EditorStore } from "../state/editor-store";

interface MarkerProps {
  hotspot: Hotspot;
  label: string;
  isSelected: boolean;
  store: EditorStore;
  camera: EditorCamera;
}

/** Reads no context, so that an edit renders only the markers that it changes. */
const Marker = memo(function Marker({
  hotspot,
  label,
  isSelected,
  store,
  camera,
}: MarkerProps): ReactNode {
  const selectHotspot = (): void => store.selectHotspots([hotspot.id]);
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
      <Touchable
        label={label}
        aria-pressed={isSelected}
        accessibilityState={{ selected: isSelected }}
        onPress={selectHotspot}
        onAccessibilityTap={selectHotspot}
        style={styles.focusTarget}
      />
    </PlainView>
  );
});

/** An unseen control on each hotspot, which makes it reachable by keyboard and screen reader. */
export function HotspotMarkers(): ReactNode {
  const view = useProjectView();
  const { hotspots, selection, store, camera } = useEditor();
  return omitScreenSwipes(hotspots).map((hotspot) => (
    <Marker
      key={hotspot.id}
      hotspot={hotspot}
      label={describeHotspot(view, hotspot)}
      isSelected={includesId(selection, hotspot.id)}
      store={store}
      camera={camera}
    />
  ));
}

const styles = StyleSheet.create({
  focusTarget: { flex: 1, borderRadius: 5, _web: { outlineOffset: 4 } },
});
