import { useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, useWindowDimensions } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useHardwareBack } from "@/platform/use-hardware-back";
import { useKeyboardHeight } from "@/platform/use-keyboard-height";
import { useIsLandscapePhone } from "@/ui/density";
import { BottomPanel } from "@/ui/overlays/deferred-bottom-panel";
import { ScrollEdges } from "@/ui/overlays/scroll-edges";
import { useScrollOverflow } from "@/ui/overlays/use-scroll-overflow";
import { Column } from "@/ui/stack";
import { useEditor } from "../state/editor-context";

/** The scrolling part's share of the window, which leaves room above the sheet for its hotspot. */
const BODY_HEIGHT_FRACTION = 0.4;

interface EditorPanelProps {
  label: string;
  header: ReactNode;
  footer?: ReactNode;
  /** Lets the sheet cover the picture. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

/** A sheet that leaves the canvas usable, and reports how much of it is covered. */
export function EditorPanel({
  label,
  header,
  footer,
  isFullHeight,
  children,
}: EditorPanelProps): ReactNode {
  const { store } = useEditor();
  const isLandscape = useIsLandscapePhone();
  const hasHeightLimit = !isLandscape && !isFullHeight;
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = (useWindowDimensions().height - keyboardHeight) * BODY_HEIGHT_FRACTION;
  const [panelHeight, setPanelHeight] = useState(0);
  const overflow = useScrollOverflow();
  const closePanel = (): void => store.selectHotspots([]);

  useEffect(() => {
    store.setState({ sheetHeight: panelHeight + keyboardHeight });
    return () => store.setState({ sheetHeight: 0 });
  }, [store, panelHeight, keyboardHeight]);

  // The sheet does not take focus, so a screen reader would otherwise not mention it.
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${label} sheet opened`), [label]);

  useHardwareBack(closePanel);

  return (
    <BottomPanel
      header={header}
      footer={footer}
      isSideColumn={isLandscape}
      onClose={closePanel}
      onHeightChange={setPanelHeight}
    >
      <Column role="region" aria-label={label} gap={4}>
        {children ? (
          <ScrollEdges overflow={overflow}>
            <ScrollView
              {...overflow.scrollProps}
              nestedScrollEnabled
              keyboardShouldPersistTaps="handled"
              scrollEnabled={hasHeightLimit}
              style={hasHeightLimit && { maxHeight }}
              contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 4 }}
            >
              {children}
            </ScrollView>
          </ScrollEdges>
        ) : null}
      </Column>
    </BottomPanel>
  );
}
