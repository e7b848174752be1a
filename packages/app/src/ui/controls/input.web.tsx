// BottomSheetTextInput throws on blur in a browser.
export { TextInput as Input } from "react-native";
