import {
  tokenizeCode,
  type CodeLanguage,
  type Token,
  type TokenKind,
} from "@taptrail/core/api-docs/highlight";
import { findVariable } from "@taptrail/core/api-docs/variables";
import type { Variables } from "@taptrail/protocol/entities/environment";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Tone } from "@/ui/theme/tokens";

const TOKEN_TONES: Record<TokenKind, Tone> = {
  plain: "text",
  key: "accent",
  string: "success",
  literal: "shared",
  keyword: "shared",
};

interface CodeTokensProps {
  code: string;
  language: CodeLanguage;
  /** A reference to one of these is shown as set. Any other is highlighted as a warning. */
  variables?: Variables;
}

/** Coloured spans. They inherit their font from the enclosing Text or TextInput. */
export function CodeTokens({ code, language, variables = {} }: CodeTokensProps): ReactNode {
  function renderToken({ kind, text, variableName }: Token, index: number): ReactNode {
    if (kind === "plain" && variableName === null) return text;
    const style =
      variableName === null
        ? styles.token(TOKEN_TONES[kind])
        : styles.reference(findVariable(variables, variableName) ? "accent" : "warning");
    return (
      <Text key={index} style={style}>
        {text}
      </Text>
    );
  }

  return tokenizeCode(code, language).map(renderToken);
}

const styles = StyleSheet.create((theme) => ({
  token: (tone: Tone) => ({ color: theme.colors[tone] }),
  reference: (tone: "accent" | "warning") => ({
    color: theme.colors[tone],
    backgroundColor: theme.colors[`${tone}Tint`],
    borderRadius: 3,
    textDecorationLine: tone === "warning" ? "underline" : "none",
    textDecorationStyle: "dotted",
    _web: { textUnderlineOffset: 3 },
  }),
}));
