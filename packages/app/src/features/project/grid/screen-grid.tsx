import { layOutGridRows, type GridRow } from "@taptrail/core/screens/grid-rows";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { FlatList, useWindowDimensions, type LayoutChangeEvent } from "react-native";
import { useProject } from "@/data/page-scope";
import { useRefreshControl } from "@/layout/use-refresh-control";
import { useIsCompact } from "@/ui/density";
import { useGridState } from "../grid-store";
import { DragProvider } from "./drag-and-drop";
import { GridFooter } from "./grid-footer";
import { useGridMetrics } from "./grid-metrics";
import { GridRowView } from "./grid-row-view";
import { useKeyboardFocus } from "./use-keyboard-focus";
import { useRevealRequests } from "./use-reveal-requests";

/** The screens by section. Only the rows near the viewport are mounted. */
export function ScreenGrid(): ReactNode {
  const screenGroups = useProject((view) => view.screenGroups);
  const paddingTop = useIsCompact() ? 6 : 14;
  const windowHeight = useWindowDimensions().height;
  const collapsedKeys = useGridState((state) => state.collapsedKeys);
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlatList<GridRow>>(null);
  const scrollOffsetRef = useRef(0);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const metrics = useGridMetrics(size.width);
  const rows = useMemo(
    () => layOutGridRows(screenGroups, collapsedKeys, metrics),
    [screenGroups, collapsedKeys, metrics],
  );

  useKeyboardFocus(rows);
  useRevealRequests(rows, ({ top, height }) => {
    const minOffset = paddingTop + top + height - size.height;
    const offset = Math.min(Math.max(scrollOffsetRef.current, minOffset), top);
    listRef.current?.scrollToOffset({ offset, animated: false });
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // In a browser, a page that is covered by another measures 0 by 0.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <DragProvider rows={rows} metrics={metrics}>
      <FlatList
        refreshControl={refreshControl}
        ref={listRef}
        role="region"
        aria-label="Screens"
        data={rows}
        renderItem={({ item }) => <GridRowView row={item} metrics={metrics} />}
        getItemLayout={(_rows, index) => ({
          index,
          offset: paddingTop + (rows[index]?.top ?? 0),
          length: rows[index]?.height ?? 0,
        })}
        initialNumToRender={rows.filter((row) => row.top < windowHeight).length}
        maxToRenderPerBatch={2}
        windowSize={5}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingTop }}
        ListFooterComponent={<GridFooter padding={metrics.padding} />}
        onLayout={handleLayout}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
      />
    </DragProvider>
  );
}
