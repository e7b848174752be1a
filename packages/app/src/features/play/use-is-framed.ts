import { useWindowDimensions } from "react-native";
import { useIsCompact } from "@/ui/density";

/** A phone on its side is wide, but lower than this. */
const MIN_FRAMED_HEIGHT = 480;

export function useIsFramed(): boolean {
  const { height } = useWindowDimensions();
  return !useIsCompact() && height >= MIN_FRAMED_HEIGHT;
}
