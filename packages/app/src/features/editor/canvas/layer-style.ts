import { Platform, type ViewStyle } from "react-native";

/** A browser composites such a view on its own, so a change in one layer repaints no other. */
export const LAYER_STYLE: ViewStyle = {
  position: "absolute",
  ...Platform.select({ web: { willChange: "transform" } }),
};
