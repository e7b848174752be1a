import type { FloatingAppearance } from "@taptrail/core/play/appearance/floating-element";
import { findToggleCrop } from "@taptrail/core/play/appearance/toggle";
import { isToggled } from "@taptrail/core/play/controls";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { getHotspotLabel, getHotspotRole } from "@taptrail/core/play/labels";
import type { HotspotBox, ScreenLayout } from "@taptrail/core/play/layout";
import type { ScreenLayer } from "@taptrail/core/play/scene";
import { isSwipeTrigger } from "@taptrail/protocol/interactions";
import { useSyncExternalStore, type ReactNode } from "react";
import { PlainView } from "@/ui/plain-view";
import { FloatingElement } from "./floating-element";
import { getRectStyle, ImageCrop } from "./image-crop";
import { TextField } from "./text-field";
import { getActivationProps } from "./use-gestures";

interface HotspotViewProps {
  engine: PlayEngine;
  layer: ScreenLayer;
  layout: ScreenLayout;
  box: HotspotBox;
  isInteractive: boolean;
  /** Set for a floating box, once it has been measured. */
  floatingAppearance?: FloatingAppearance;
  onPictureReady(picture: "floating" | "toggle"): void;
  children?: ReactNode;
}

/** A hotspot's control, if it has one, and its button for keyboards and screen readers. */
export function HotspotView(props: HotspotViewProps): ReactNode {
  const { engine, layer, layout, box, isInteractive, floatingAppearance, onPictureReady } = props;
  const { hotspot } = box;
  const isOn = useSyncExternalStore(engine.subscribe, () =>
    isToggled(engine.getControlValues(), hotspot),
  );
  const toggleCrop = findToggleCrop(engine.getPrototype(), layer.screen, hotspot);
  const label = getHotspotLabel(engine.getPrototype(), hotspot, layout.boxes.indexOf(box));
  const role = getHotspotRole(hotspot);
  const isSwipe = isSwipeTrigger(hotspot.trigger);

  const control = toggleCrop ? (
    <PlainView style={{ flex: 1, overflow: "hidden", opacity: isOn ? 1 : 0 }}>
      <ImageCrop
        crop={toggleCrop}
        imageWidth={layout.width}
        onReady={() => onPictureReady("toggle")}
      />
    </PlainView>
  ) : (
    hotspot.target.type === "input" && (
      <TextField engine={engine} layer={layer} box={box} label={label} isEditable={isInteractive} />
    )
  );

  return (
    <PlainView
      {...(isInteractive &&
        role && {
          role,
          "aria-label": label,
          "aria-checked": role === "switch" ? isOn : undefined,
          ...getActivationProps(() => engine.handleHotspotPress(hotspot)),
        })}
      // Swipes lie beneath the text fields, so that a press reaches those.
      style={{
        ...getRectStyle(box.rect),
        zIndex: isSwipe ? 1 : 2,
        cursor: engine.showHints && !isSwipe ? "pointer" : "auto",
      }}
    >
      {floatingAppearance ? (
        <FloatingElement
          layer={layer}
          layout={layout}
          hotspot={hotspot}
          appearance={floatingAppearance}
          onReady={() => onPictureReady("floating")}
        >
          {control}
        </FloatingElement>
      ) : (
        control
      )}
      {props.children}
    </PlainView>
  );
}
