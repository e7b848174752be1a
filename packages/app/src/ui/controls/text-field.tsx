import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactNode } from "react";
import { View, type TextInputProps, type TextStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDensity, useFontScale } from "../density";
import { Icon } from "../icon";
import { ThemeColors } from "../theme-colors";
import { FONT_FAMILIES } from "../theme/font-families";
import { MAX_FONT_SCALE, RADIUS } from "../theme/tokens";
import { Field, type FieldProps } from "./field";
import { Input } from "./input";

const LINE_HEIGHT = 22;

export interface TextFieldProps extends Omit<TextInputProps, "style" | "multiline">, FieldProps {
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** More than one makes the field multiline. */
  lineCount?: number;
  font?: "regular" | "mono";
  /** Replaces the plain input, such as with one that highlights code. */
  renderInput?(props: TextInputProps & { style: TextStyle; "aria-invalid": boolean }): ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  icon,
  trailing,
  lineCount = 1,
  font = "regular",
  renderInput = (inputProps) => <Input {...inputProps} />,
  ...props
}: TextFieldProps): ReactNode {
  const { controlHeight, isTouch } = useDensity();
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = lineCount > 1;
  const inputStyle: TextStyle = {
    flex: 1,
    minWidth: 0,
    minHeight: isMultiline ? lineCount * LINE_HEIGHT * fontScale + 16 : controlHeight - 2,
    paddingHorizontal: 0,
    paddingVertical: isMultiline ? 8 : 0,
    fontFamily: FONT_FAMILIES[font],
    // Mobile Safari zooms the page when a focused field is smaller than 16.
    fontSize: isTouch ? 16 : 14,
    ...(isMultiline && { lineHeight: LINE_HEIGHT, verticalAlign: "top" }),
  };
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} fill={fill}>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon icon={icon} tone="muted" size={16} />}
        <ThemeColors>
          {(colors) =>
            renderInput({
              "aria-label": label,
              "aria-invalid": Boolean(error),
              multiline: isMultiline,
              maxFontSizeMultiplier: MAX_FONT_SCALE,
              placeholderTextColor: colors.fieldOutline,
              ...props,
              style: { ...inputStyle, color: colors.text },
              onFocus(event) {
                setIsFocused(true);
                props.onFocus?.(event);
              },
              onBlur(event) {
                setIsFocused(false);
                props.onBlur?.(event);
              },
            })
          }
        </ThemeColors>
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: theme.colors.fieldOutline,
    backgroundColor: theme.colors.page,
  },
  focused: {
    borderColor: theme.colors.accent,
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: theme.colors.accent,
  },
  invalid: { borderColor: theme.colors.danger, outlineColor: theme.colors.danger },
}));
