/** As with PlainView, a re-export keeps Unistyles from writing a CSS rule for every frame. */
export { Animated } from "react-native";
