import { useWindowDimensions } from "react-native";

/** The sidebar, the results and the heatmap fit side by side from this window width. */
const MIN_SPLIT_WIDTH = 1240;

export function useIsSplitLayout(): boolean {
  return useWindowDimensions().width >= MIN_SPLIT_WIDTH;
}
