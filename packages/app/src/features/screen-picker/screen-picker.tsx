import { searchScreens } from "@taptrail/core/screen-reading/search-screens";
import { useCallback, useLayoutEffect, useRef, useState, type ReactNode } from "react";
import type { View } from "react-native";
import { useProjectView } from "@/data/page-scope";
import { useReadings } from "@/data/use-readings";
import { SearchField } from "@/ui/controls/search-field";
import { useFontScale, useIsLandscapePhone } from "@/ui/density";
import { PlainView } from "@/ui/plain-view";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RING_OUTSET } from "./framed-thumbnail";
import { measurePicker, NAME_LINE_COUNT, type PickerLayout } from "./measure-picker";
import { PickerTile, type PickableScreen } from "./picker-tile";
import { TileList } from "./tile-list";
import { useThumbnailRatio } from "./use-thumbnail-ratio";

const MIN_SEARCHABLE_COUNT = 9;
/** A strip, and a phone on its side, crop thumbnails to this ratio, so that their names fit. */
const MAX_CROPPED_RATIO = 1.5;

interface ScreenPickerProps {
  /** The accessible name of the group. */
  label: string;
  selectedIds: readonly string[];
  /** Called for a selected screen too, so that a multiple choice can remove it. */
  onPick(screenId: string): void;
  layout?: PickerLayout;
  isMultiple?: boolean;
  /** The choices in display order; by default all of the project's screens. */
  screens?: readonly PickableScreen[];
  maxHeight?: number;
  autoFocus?: boolean;
  /** Returns a short caption to show below the screen's name. */
  describeScreen?(screen: PickableScreen): string | undefined;
}

/** A virtualized, searchable choice of screens by thumbnail. */
export function ScreenPicker({
  label,
  selectedIds,
  onPick,
  layout = "grid",
  isMultiple = false,
  screens,
  maxHeight = 440,
  autoFocus,
  describeScreen,
}: ScreenPickerProps): ReactNode {
  const view = useProjectView();
  const isLandscape = useIsLandscapePhone();
  const fontScale = useFontScale();
  const selectedId = isMultiple ? undefined : selectedIds[0];
  // A search ends when the selection that it was typed for changes.
  const [search, setSearch] = useState({ query: "", selectedId });
  if (search.selectedId !== selectedId) setSearch({ query: "", selectedId });
  const { query } = search;
  const pickerRef = useRef<View>(null);
  const isCropped = isLandscape || layout === "strip";
  const [width, setWidth] = useState<number | null>(null);
  // A stable handler, so that a pick or an edit renders only the tiles that it changes.
  const onPickRef = useRef(onPick);
  useLayoutEffect(() => {
    onPickRef.current = onPick;
  });
  const pickScreen = useCallback((screenId: string) => onPickRef.current(screenId), []);

  const choices = screens ?? view.screens;
  const matches = searchScreens(choices, useReadings(), query).map(({ screen }) => screen);
  const metrics = measurePicker({
    layout,
    width,
    maxHeight,
    fontScale,
    thumbnailRatio: Math.min(useThumbnailRatio(), isCropped ? MAX_CROPPED_RATIO : Infinity),
    screenCount: choices.length,
    textLineCount: NAME_LINE_COUNT + (describeScreen ? 1 : 0),
  });

  function pickTypedScreen(): void {
    const typedName = query.trim().toLowerCase();
    const match =
      matches.length === 1
        ? matches[0]
        : matches.find(({ name }) => name.toLowerCase() === typedName);
    if (match) onPick(match.id);
  }

  return (
    <Column>
      {choices.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          label="Search screens"
          autoFocus={autoFocus}
          value={query}
          onChangeText={(text) => setSearch({ query: text, selectedId })}
          onSubmitEditing={pickTypedScreen}
        />
      )}
      <PlainView
        ref={pickerRef}
        role={isMultiple ? "group" : "radiogroup"}
        aria-label={label}
        style={{ height: metrics.height, marginHorizontal: -RING_OUTSET }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || null)}
      >
        {matches.length === 0 && (
          <Text tone="muted" isCentered style={{ paddingTop: 24 }}>
            {choices.length === 0 ? "No screens to choose from" : "No screens match"}
          </Text>
        )}
        {matches.length > 0 && (
          <TileList
            // A new key starts the list at the selection again.
            key={`${layout} ${metrics.tilesPerLine} ${metrics.lineLength} ${query}`}
            screens={matches}
            metrics={metrics}
            selectedId={selectedId}
            renderTile={(screen) => (
              <PickerTile
                screen={screen}
                {...metrics.thumbnailSize}
                caption={describeScreen?.(screen)}
                isSelected={selectedIds.includes(screen.id)}
                isMultiple={isMultiple}
                pickerRef={pickerRef}
                onPick={pickScreen}
              />
            )}
          />
        )}
      </PlainView>
    </Column>
  );
}
