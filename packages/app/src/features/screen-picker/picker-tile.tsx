import type { Size } from "@taptrail/core/geometry/rect";
import { fitName } from "@taptrail/core/text/fit-name";
import type { Screen, ScreenImage } from "@taptrail/protocol/entities/screen";
import { memo, type ReactNode, type RefObject } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CheckMark } from "@/ui/controls/check-mark";
import { Touchable } from "@/ui/controls/touchable";
import { useFontScale } from "@/ui/density";
import { PlainView } from "@/ui/plain-view";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { EnlargedScreen } from "./enlarged-screen";
import { FramedThumbnail, RING_OUTSET } from "./framed-thumbnail";
import { NAME_LINE_COUNT } from "./measure-picker";
import { useEnlargement } from "./use-enlargement";

const NAME_STYLE = { fontSize: 12, lineCount: NAME_LINE_COUNT };

export type PickableScreen = ScreenImage & Pick<Screen, "id" | "name">;

/** `width` and `height` are the thumbnail's. */
interface PickerTileProps extends Size {
  screen: PickableScreen;
  caption: string | undefined;
  isSelected: boolean;
  isMultiple: boolean;
  pickerRef: RefObject<View | null>;
  onPick(screenId: string): void;
}

export const PickerTile = memo(function PickerTile({
  screen,
  caption,
  isSelected,
  isMultiple,
  pickerRef,
  onPick,
  ...thumbnailSize
}: PickerTileProps): ReactNode {
  const { anchor, handlers } = useEnlargement(pickerRef);
  const fontScale = useFontScale();
  const width = thumbnailSize.width + 2 * RING_OUTSET;
  const { fontSize, lineCount } = fitName(screen.name, width / fontScale, NAME_STYLE);
  return (
    <PlainView style={{ width }}>
      <Touchable
        {...handlers}
        role={isMultiple ? "checkbox" : "radio"}
        label={screen.name}
        accessibilityHint={caption}
        aria-checked={isSelected}
        feedback="fade"
        onPress={() => onPick(screen.id)}
        style={styles.tile}
      >
        <FramedThumbnail image={screen} {...thumbnailSize} isSelected={isSelected}>
          {isMultiple && (
            <View style={styles.checkMark}>
              <CheckMark isChecked={isSelected} />
            </View>
          )}
        </FramedThumbnail>
        <View>
          <Text
            size="caption"
            tone={isSelected ? "text" : "muted"}
            isCentered
            numberOfLines={lineCount}
            style={styles.name(fontSize)}
          >
            {screen.name}
          </Text>
          {caption ? (
            <Text size="caption" tone="accent" isCentered numberOfLines={1}>
              {caption}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {anchor && <EnlargedScreen image={screen} name={screen.name} anchor={anchor} />}
    </PlainView>
  );
});

const styles = StyleSheet.create({
  tile: { gap: 6, padding: RING_OUTSET, borderRadius: RADIUS.dialog, _web: { outlineOffset: -2 } },
  name: (fontSize: number) => ({ fontSize, marginHorizontal: 1 - RING_OUTSET }),
  checkMark: { position: "absolute", top: 6, right: 6 },
});
