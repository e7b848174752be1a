// A browser scrolls the focused field into view itself.
export { Fragment as KeyboardProvider } from "react";
export { ScrollView as FormScrollView } from "react-native";
