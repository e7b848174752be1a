import { getFieldRegion, measureField } from "@taptrail/core/play/appearance/text-field";
import { getFieldText } from "@taptrail/core/play/controls";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { scaleRect, type HotspotBox } from "@taptrail/core/play/layout";
import { getTargetScreenId } from "@taptrail/core/play/prototype";
import type { ScreenLayer } from "@taptrail/core/play/scene";
import { useEffect, useRef, useSyncExternalStore, type ReactNode } from "react";
import { TextInput } from "react-native";
import { FONTS } from "@/ui/theme/tokens";
import { usePlayEvent } from "../use-play-event";
import { getRectStyle } from "./image-crop";
import { useMeasurement } from "./use-measurement";

interface TextFieldProps {
  engine: PlayEngine;
  layer: ScreenLayer;
  box: HotspotBox;
  label: string;
  isEditable: boolean;
}

/** A real input over the drawn one. The picture's placeholder shows until there is text. */
export function TextField({ engine, layer, box, label, isEditable }: TextFieldProps): ReactNode {
  const { hotspot, rect } = box;
  const inputRef = useRef<TextInput>(null);
  const text = useSyncExternalStore(engine.subscribe, () =>
    getFieldText(engine.getControlValues(), hotspot),
  );
  const region = getFieldRegion(layer, hotspot);
  const appearance =
    useMeasurement(layer.screen, region, (pixels) => measureField(region, pixels)) ??
    measureField(region, null);

  usePlayEvent(engine, (event) => {
    if (event.type === "control-press" && event.hotspot.id === hotspot.id)
      inputRef.current?.focus();
  });
  useEffect(() => {
    if (!isEditable) inputRef.current?.blur();
  }, [isEditable]);

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      value={text}
      readOnly={!isEditable}
      tabIndex={isEditable ? 0 : -1}
      // These keep the system from storing the text or sending it to a spelling service.
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      autoCapitalize="none"
      allowFontScaling={false}
      enterKeyHint={getTargetScreenId(hotspot) ? "go" : "done"}
      onChangeText={(nextText) => engine.handleTextChange(hotspot, nextText)}
      onSubmitEditing={() => engine.handleTextSubmit(hotspot)}
      // A long press in a focused field selects text, and must not exit Play.
      onTouchStart={(event) => inputRef.current?.isFocused() && event.stopPropagation()}
      style={{
        ...getRectStyle(scaleRect(appearance.textRect, rect.w, rect.h)),
        padding: 0,
        outlineWidth: 0,
        outlineStyle: "solid",
        fontFamily: FONTS.regular,
        fontSize: appearance.fontSize * rect.h,
        color: appearance.textColor,
        backgroundColor: text === "" ? "transparent" : appearance.backgroundColor,
      }}
    />
  );
}
