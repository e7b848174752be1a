import { clamp, type Size } from "@taptrail/core/geometry/rect";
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

/** Such a name is set smaller to fit one line, since a second line would break it in mid-word. */
const SINGLE_WORD_PATTERN = /^\p{Lu}?\p{Ll}+$/u;
const NAME_FONT_SIZES = { min: 9, max: 12 };
/** The mean advance of Inter's letters in a word of wide ones, in font sizes. */
const LETTER_WIDTH = 0.62;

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

function fitFontSize(word: string, width: number): number {
  const fontSize = Math.floor(width / (LETTER_WIDTH * word.length));
  return clamp(fontSize, NAME_FONT_SIZES.min, NAME_FONT_SIZES.max);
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
  const isSingleWord = SINGLE_WORD_PATTERN.test(screen.name);
  const nameFontSize = isSingleWord
    ? fitFontSize(screen.name, width / fontScale)
    : NAME_FONT_SIZES.max;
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
            numberOfLines={isSingleWord ? 1 : NAME_LINE_COUNT}
            style={styles.name(nameFontSize)}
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
