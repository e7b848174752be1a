import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useRef, type ReactNode } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { PlainView } from "../plain-view";
import { MOTION_MS } from "../theme/tokens";
import {
  PANEL_BOTTOM_PADDING,
  PANEL_HANDLE_HEIGHT,
  PANEL_TOP_MARGIN,
  PanelHandle,
  PanelSurface,
} from "./panel-parts";
import { useRevealFocusedInput } from "./use-reveal-focused-input";

const ANIMATION_CONFIG = { duration: MOTION_MS.regular };

// The library's own handle and background are announced as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <PlainView style={[style, { pointerEvents: "none" }]}>
      <PanelSurface />
    </PlainView>
  );
}

interface BottomPanelProps {
  /** Called when the user swipes the panel down. It rises again if it stays mounted. */
  onClose(): void;
  onHeightChange?(height: number): void;
  children: ReactNode;
}

/** A bottom sheet sized to its content. It is not modal: the view behind it stays usable. */
export function BottomPanel({ onClose, onHeightChange, children }: BottomPanelProps): ReactNode {
  const sheetRef = useRef<BottomSheet>(null);
  const contentRef = useRef<View>(null);
  const scrollProps = useRevealFocusedInput(contentRef);
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - PANEL_TOP_MARGIN;

  function handleClose(): void {
    onClose();
    requestAnimationFrame(() => sheetRef.current?.expand());
  }

  return (
    <View pointerEvents="box-none" style={styles.container}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={PanelHandle}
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
        onClose={handleClose}
      >
        <BottomSheetScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
          <PlainView
            ref={contentRef}
            style={{ paddingBottom: Math.max(insets.bottom, PANEL_BOTTOM_PADDING) }}
            onLayout={({ nativeEvent }) =>
              onHeightChange?.(Math.min(nativeEvent.layout.height + PANEL_HANDLE_HEIGHT, maxHeight))
            }
          >
            {children}
          </PlainView>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", inset: 0, _web: { overflow: "clip" } },
});
