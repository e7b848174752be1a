import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Text, type TextProps } from "@/ui/text";
import { useEnvironments } from "../environments/use-environments";
import { CodeTokens } from "./code-tokens";

/** Monospaced text in which each remaining `{{reference}}` is highlighted. */
export function InlineCode({ code, ...props }: TextProps & { code: string }): ReactNode {
  const { variables } = useEnvironments();
  return (
    <Text size="small" font="mono" selectable style={styles.code} {...props}>
      <CodeTokens code={code} language="text" variables={variables} />
    </Text>
  );
}

const styles = StyleSheet.create({ code: { _web: { overflowWrap: "anywhere" } } });
