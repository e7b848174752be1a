import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import { createContext, use, useEffect, useRef, useState, type ReactNode } from "react";
import { Platform, useWindowDimensions, View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { PlainView } from "../plain-view";
import { LAYOUT, MOTION_MS } from "../theme/tokens";
import { ExitView } from "./exit-view";
import {
  PanelFooter,
  PanelHeader,
  PanelSurface,
  usePanelBounds,
  type PanelProps,
} from "./panel-parts";
import { revealFocusedInput } from "./reveal-focused-input";
import { useScrollOverflow } from "./use-scroll-overflow";

const ANIMATION_CONFIG = { duration: MOTION_MS.regular };

/** The library takes its handle and footer as components, and remounts one that changes. */
const SlotsContext = createContext<{ handle?: ReactNode; footer?: ReactNode }>({});

function Handle(): ReactNode {
  return use(SlotsContext).handle;
}

function Footer(props: BottomSheetFooterProps): ReactNode {
  return <BottomSheetFooter {...props}>{use(SlotsContext).footer}</BottomSheetFooter>;
}

// The library's own handle and background are announced as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <PlainView style={[style, { pointerEvents: "none" }]}>
      <PanelSurface />
    </PlainView>
  );
}

function useLayoutHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}

interface BottomPanelProps extends PanelProps {
  /** Makes the panel a column of full height at the right edge. */
  isSideColumn?: boolean;
  onHeightChange?(height: number): void;
}

/** A bottom sheet sized to its content. It is not modal: the view behind it stays usable. */
export function BottomPanel({
  header,
  footer,
  onClose,
  isSideColumn,
  onHeightChange,
  children,
}: BottomPanelProps): ReactNode {
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const { maxHeight, sideMargin } = usePanelBounds();
  const { hasContentAbove, hasContentBelow, getMetrics, scrollProps } = useScrollOverflow();
  const [headerHeight, measureHeader] = useLayoutHeight();
  const [contentHeight, measureContent] = useLayoutHeight();
  const [footerHeight, measureFooter] = useLayoutHeight();
  const height = Math.min(headerHeight + contentHeight + footerHeight, maxHeight);
  useEffect(() => onHeightChange?.(height), [onHeightChange, height]);

  const columnLeft = useWindowDimensions().width - insets.right - LAYOUT.landscapePanelWidth;
  const margins = isSideColumn
    ? { marginLeft: columnLeft, marginRight: insets.right }
    : { marginLeft: sideMargin, marginRight: sideMargin };
  const minContentHeight = isSideColumn ? maxHeight - headerHeight - footerHeight : 0;

  function revealInput(): void {
    // A browser scrolls to the focused field itself.
    if (Platform.OS === "web" || !contentRef.current) return;
    const { offset, viewportHeight } = getMetrics();
    revealFocusedInput(
      contentRef.current,
      { offset, visibleHeight: viewportHeight - footerHeight },
      (y) => scrollViewRef.current?.scrollTo({ y, animated: false }),
    );
  }

  function handleViewportLayout(event: LayoutChangeEvent): void {
    scrollProps.onLayout(event);
    revealInput();
  }

  function handleClose(): void {
    onClose();
    requestAnimationFrame(() => sheetRef.current?.expand());
  }

  const slots = {
    handle: (
      <PlainView onLayout={measureHeader}>
        <PanelHeader hasContentAbove={hasContentAbove}>{header}</PanelHeader>
      </PlainView>
    ),
    footer: (
      <PlainView onLayout={measureFooter}>
        <PanelFooter hasContentBelow={hasContentBelow}>{footer}</PanelFooter>
      </PlainView>
    ),
  };
  return (
    <View pointerEvents="box-none" style={styles.container}>
      <ExitView animation="slide">
        <SlotsContext value={slots}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={Handle}
            footerComponent={Footer}
            backgroundComponent={Background}
            animationConfigs={ANIMATION_CONFIG}
            // A browser scrolls the library's `overflow: hidden` container to a field that is focused
            // while the sheet rises. `detached` removes that overflow, and `container` clips instead.
            detached={Platform.OS === "web"}
            enableOverDrag={false}
            enablePanDownToClose
            enableContentPanningGesture={false}
            keyboardBlurBehavior="restore"
            topInset={insets.top}
            maxDynamicContentSize={maxHeight}
            style={margins}
            onClose={handleClose}
          >
            <BottomSheetScrollView
              ref={scrollViewRef}
              {...scrollProps}
              onLayout={handleViewportLayout}
              keyboardShouldPersistTaps="handled"
            >
              <PlainView
                ref={contentRef}
                onLayout={measureContent}
                onFocus={revealInput}
                style={{ minHeight: minContentHeight }}
              >
                {children}
              </PlainView>
              {/* Not padding: a browser reports no new content size when only that changes. */}
              <PlainView style={{ height: footerHeight }} />
            </BottomSheetScrollView>
          </BottomSheet>
        </SlotsContext>
      </ExitView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", inset: 0, _web: { overflow: "clip" } },
});
