import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { FlatList, ScrollView } from "react-native";
import { PlainView } from "@/ui/plain-view";
import type { PickerMetrics } from "./measure-picker";
import type { PickableScreen } from "./picker-tile";

interface TileListProps {
  screens: PickableScreen[];
  metrics: PickerMetrics;
  /** Scrolled into view whenever it changes. */
  selectedId: string | undefined;
  renderTile(screen: PickableScreen): ReactNode;
}

/** A FlatList, because FlashList's cells are out of order for the Tab key and screen readers. */
export function TileList({ screens, metrics, selectedId, renderTile }: TileListProps): ReactNode {
  const { isHorizontal, tilesPerLine, lineLength, visibleLineCount } = metrics;
  const selectedLine = Math.floor(screens.findIndex(({ id }) => id === selectedId) / tilesPerLine);
  const maxFirstLine = Math.ceil(screens.length / tilesPerLine) - visibleLineCount;
  const firstLine = selectedLine < visibleLineCount ? 0 : Math.min(selectedLine, maxFirstLine);
  const [initialLine] = useState(firstLine);
  const listRef = useRef<FlatList<PickableScreen>>(null);
  const scrollOffsetRef = useRef(initialLine * lineLength);

  const revealSelection = useEffectEvent(() => {
    const linesFromStart = selectedLine - scrollOffsetRef.current / lineLength;
    if (selectedLine >= 0 && (linesFromStart <= -1 || linesFromStart >= visibleLineCount))
      listRef.current?.scrollToOffset({ offset: firstLine * lineLength, animated: false });
  });
  useEffect(() => revealSelection(), [selectedId]);

  const list = (
    <FlatList
      ref={listRef}
      data={screens}
      keyExtractor={(screen) => screen.id}
      horizontal={isHorizontal}
      numColumns={tilesPerLine}
      getItemLayout={(_screens, index) => ({
        index,
        offset: index * lineLength,
        length: lineLength,
      })}
      initialScrollIndex={initialLine}
      initialNumToRender={visibleLineCount + 1}
      windowSize={3}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        scrollOffsetRef.current = isHorizontal ? contentOffset.x : contentOffset.y;
      }}
      renderItem={({ item }) => (
        <PlainView style={!isHorizontal && { height: lineLength }}>{renderTile(item)}</PlainView>
      )}
    />
  );
  if (isHorizontal) return list;
  // React Native reports a list directly inside a sheet's vertical ScrollView as an error, even
  // when it has a fixed height and so is virtualized correctly.
  return (
    <ScrollView
      horizontal
      scrollEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ width: "100%" }}
    >
      {list}
    </ScrollView>
  );
}
