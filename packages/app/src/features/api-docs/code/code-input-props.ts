import type { ReactNode } from "react";
import type { TextInputProps, TextStyle } from "react-native";

export interface CodeInputProps extends Omit<TextInputProps, "style"> {
  value: string;
  style: TextStyle;
  /** `value` as coloured spans. */
  children: ReactNode;
}
