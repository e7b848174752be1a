import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { createTextMatcher } from "@taptrail/core/text/search";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useProject } from "@/data/page-scope";
import { SearchField } from "@/ui/controls/search-field";
import { PlainView } from "@/ui/plain-view";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RING_OUTSET } from "./framed-thumbnail";
import { measurePicker, type PickerLayout } from "./measure-picker";
import { PickerTile, type PickableScreen } from "./picker-tile";
import { useThumbnailRatio } from "./use-thumbnail-ratio";

const MIN_SEARCHABLE_COUNT = 9;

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
  const view = useProject();
  const { fontScale } = useWindowDimensions();
  const selectedId = isMultiple ? undefined : selectedIds[0];
  const listRef = useRef<FlashListRef<PickableScreen>>(null);
  // A search ends when the selection that it was typed for changes.
  const [search, setSearch] = useState({ query: "", selectedId });
  const { query } = search;
  const [width, setWidth] = useState<number | null>(null);

  const choices = screens ?? view.screens;
  const isMatch = createTextMatcher(query);
  const matches = choices.filter((screen) => isMatch(screen.name));
  const { columnCount, thumbnailSize, height, visibleCount, getScrollOffset } = measurePicker({
    layout,
    width,
    maxHeight,
    fontScale,
    thumbnailRatio: useThumbnailRatio(),
    screenCount: choices.length,
    textLineCount: describeScreen ? 2 : 1,
  });
  const selectedIndex = matches.findIndex(({ id }) => id === selectedId);
  if (search.selectedId !== selectedId) setSearch({ query: "", selectedId });

  // The list scrolls to a selection that was made elsewhere, and stays put for one made in it.
  const visibleSelectionRef = useRef(selectedId);
  useEffect(() => {
    if (selectedIndex >= 0 && selectedId !== visibleSelectionRef.current)
      listRef.current?.scrollToOffset({ offset: getScrollOffset(selectedIndex), animated: false });
    visibleSelectionRef.current = selectedId;
  });

  function pickScreen(screenId: string): void {
    visibleSelectionRef.current = screenId;
    onPick(screenId);
  }

  function pickTypedScreen(): void {
    const typedName = query.trim().toLowerCase();
    const match =
      matches.length === 1
        ? matches[0]
        : matches.find(({ name }) => name.toLowerCase() === typedName);
    if (match) pickScreen(match.id);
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
        role={isMultiple ? "group" : "radiogroup"}
        aria-label={label}
        style={{ height, marginHorizontal: -RING_OUTSET, justifyContent: "center" }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || null)}
      >
        {matches.length === 0 && (
          <Text tone="muted" isCentered>
            {choices.length === 0 ? "No screens to choose from" : "No screens match"}
          </Text>
        )}
        {matches.length > 0 && (
          <FlashList
            // A new key scrolls to `initialScrollIndex` again.
            key={`${columnCount} ${thumbnailSize.width} ${query}`}
            data={matches}
            keyExtractor={(screen) => screen.id}
            horizontal={layout === "strip"}
            numColumns={layout === "strip" ? 1 : columnCount}
            initialScrollIndex={selectedIndex >= visibleCount ? selectedIndex : undefined}
            maintainVisibleContentPosition={{ disabled: true }}
            // Recycled cells would be out of order for the Tab key and for screen readers.
            maxItemsInRecyclePool={0}
            nestedScrollEnabled
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            renderItem={({ item: screen }) => (
              <PickerTile
                screen={screen}
                thumbnailSize={thumbnailSize}
                caption={describeScreen?.(screen)}
                isSelected={selectedIds.includes(screen.id)}
                isMultiple={isMultiple}
                onPress={() => pickScreen(screen.id)}
              />
            )}
          />
        )}
      </PlainView>
    </Column>
  );
}
