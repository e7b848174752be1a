import type { GridRowOptions } from "@taptrail/core/screens/grid-rows";
import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useThumbnailRatio } from "@/features/screen-picker/use-thumbnail-ratio";
import { useFontScale, useIsCompact } from "@/ui/density";
import { LAYOUT } from "@/ui/theme/tokens";
import { useCardSize, type CardSize } from "./card-size";

const WIDTH_FACTORS: Record<CardSize, number> = { small: 0.72, medium: 1, large: 1.6 };
const COMPACT_SPACING = { padding: 16, gap: 12, minWidth: { portrait: 100, landscape: 160 } };
const WIDE_SPACING = { padding: 32, gap: 24, minWidth: { portrait: 140, landscape: 240 } };

const CAPTION_HEIGHT = 52;
const ROW_GAP = 14;
const HEADER_HEIGHT = 48;
const EMPTY_ROW_HEIGHT = 104;

export interface GridMetrics extends GridRowOptions {
  padding: number;
  gap: number;
  cardWidth: number;
  thumbnailHeight: number;
}

/** Until the grid has been measured, `measuredWidth` is 0 and the width is derived from the window. */
export function useGridMetrics(measuredWidth: number): GridMetrics {
  const isCompact = useIsCompact();
  const cardSize = useCardSize();
  const thumbnailRatio = useThumbnailRatio();
  const fontScale = useFontScale();
  const windowWidth = useWindowDimensions().width;
  const width = measuredWidth || windowWidth - (isCompact ? 0 : LAYOUT.sidebarWidth);
  return useMemo(() => {
    const { padding, gap, minWidth } = isCompact ? COMPACT_SPACING : WIDE_SPACING;
    const minCardWidth =
      minWidth[thumbnailRatio > 1 ? "portrait" : "landscape"] * WIDTH_FACTORS[cardSize] * fontScale;
    const availableWidth = width - 2 * padding + gap;
    const columnCount = Math.max(Math.floor(availableWidth / (minCardWidth + gap)), 1);
    const cardWidth = Math.floor(availableWidth / columnCount) - gap;
    const thumbnailHeight = Math.floor(cardWidth * thumbnailRatio);
    const rowHeights = {
      header: HEADER_HEIGHT,
      screens: thumbnailHeight + Math.ceil(CAPTION_HEIGHT * fontScale) + ROW_GAP,
      empty: EMPTY_ROW_HEIGHT,
    };
    return { padding, gap, columnCount, cardWidth, thumbnailHeight, rowHeights };
  }, [isCompact, cardSize, thumbnailRatio, fontScale, width]);
}
