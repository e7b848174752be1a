import type { CodeLanguage } from "@taptrail/core/api-docs/highlight";
import type { ReactNode } from "react";
import { TextField } from "@/ui/controls/text-field";
import { useEnvironments } from "../environments/use-environments";
import { CODE_FIELD_PROPS } from "../forms/code-field-props";
import { CodeInput } from "./code-input";
import { CodeTokens } from "./code-tokens";

const MAX_HEIGHT = 320;

interface CodeFieldProps {
  label: string;
  isLabelHidden?: boolean;
  placeholder?: string;
  hint?: string;
  error?: string;
  language: CodeLanguage;
  value: string;
  onChangeText(text: string): void;
}

/** A multi-line field that highlights its code as it is typed. */
export function CodeField({ language, value, ...props }: CodeFieldProps): ReactNode {
  const { variables } = useEnvironments();
  return (
    <TextField
      {...CODE_FIELD_PROPS}
      {...props}
      lineCount={4}
      renderInput={({ style, ...inputProps }) => (
        <CodeInput {...inputProps} value={value} style={{ ...style, maxHeight: MAX_HEIGHT }}>
          <CodeTokens code={value} language={language} variables={variables} />
        </CodeInput>
      )}
    />
  );
}
