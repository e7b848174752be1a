import type { ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

export { KeyboardProvider } from "react-native-keyboard-controller";

/** Keeps the focused field, and the error below it, above the keyboard. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={64} {...props} />;
}
