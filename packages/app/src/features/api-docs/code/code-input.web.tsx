import type { ReactNode } from "react";
import { ScrollView, Text } from "react-native";
import { Input } from "@/ui/controls/input";
import type { CodeInputProps } from "./code-input-props";

/** A textarea has one colour, so a transparent one lies over the coloured text, which sizes it. */
export function CodeInput({
  children,
  style: { color, maxHeight, ...textStyle },
  ...props
}: CodeInputProps): ReactNode {
  const overlayStyle = {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    color: "transparent",
    caretColor: color,
  } as const;
  return (
    <ScrollView style={{ maxHeight }}>
      <Text aria-hidden style={{ ...textStyle, color }}>
        {children}
        {/* Gives a trailing line break its line. */}
        {"\n"}
      </Text>
      <Input {...props} style={{ ...textStyle, ...overlayStyle }} />
    </ScrollView>
  );
}
