import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDensity } from "../density";
import { Column } from "../stack";
import { Text } from "../text";
import { MOTION_MS, RADIUS } from "../theme/tokens";
import { Touchable } from "./touchable";

interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** A labelled row; the whole row toggles. */
export function Switch({ label, hint, value, onChange, disabled }: SwitchProps): ReactNode {
  const { controlHeight, isTouch } = useDensity();
  const thumbSize = isTouch ? 24 : 16;
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      feedback="fade"
      onPress={() => onChange(!value)}
      style={styles.row(controlHeight)}
    >
      <Column gap={2} fill>
        <Text>{label}</Text>
        {hint ? (
          <Text size="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      <View style={styles.track(thumbSize, value)}>
        <View style={styles.thumb(thumbSize, value)} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (minHeight: number) => ({
    minHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    borderRadius: RADIUS.control,
  }),
  track: (thumbSize: number, isOn: boolean) => ({
    width: thumbSize * 1.75 + 4,
    padding: 2,
    borderRadius: RADIUS.full,
    backgroundColor: isOn ? theme.colors.accent : theme.colors.fieldOutline,
  }),
  thumb: (size: number, isOn: boolean) => ({
    width: size,
    height: size,
    marginLeft: isOn ? size * 0.75 : 0,
    borderRadius: RADIUS.full,
    backgroundColor: "#ffffff",
    _web: { transition: `margin-left ${MOTION_MS.fast}ms ease` },
  }),
}));
