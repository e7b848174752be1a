import type { ReactNode } from "react";
import { Text } from "react-native";
import { Input } from "@/ui/controls/input";
import type { CodeInputProps } from "./code-input-props";

/** A native input takes styled text as its children, and then must not have a `value`. */
export function CodeInput({ value: _value, children, ...props }: CodeInputProps): ReactNode {
  return (
    // On iOS this keyboard has no smart quotes, which would break JSON.
    <Input keyboardType="ascii-capable" smartInsertDelete={false} {...props}>
      <Text>{children}</Text>
    </Input>
  );
}
