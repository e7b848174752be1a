import { useWindowDimensions } from "react-native";
import { useIsCompact } from "@/ui/density";

const MIN_FULL_WIDTH = { compact: 360, wide: 1100 };

/** True at the narrow end of either layout, where the header shortens its labels. */
export function useIsNarrow(): boolean {
  const { width } = useWindowDimensions();
  return width < MIN_FULL_WIDTH[useIsCompact() ? "compact" : "wide"];
}
