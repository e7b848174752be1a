// In a browser gesture-handler needs no root view, so the library stays out of the first load.
export { View as GestureRoot } from "react-native";
