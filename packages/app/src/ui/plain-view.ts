/**
 * A View for computed geometry. On web, Unistyles turns each distinct inline style into a CSS
 * rule; its Babel plugin leaves a re-export alone. This view takes no Unistyles style.
 */
export { View as PlainView } from "react-native";
