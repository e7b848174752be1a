import type { ReactNode, Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { playHaptic } from "@/platform/haptics";
import { createKeyProps } from "./key-handler";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "onLongPress"> {
  /** The accessible name. */
  label: string;
  onPress?(): void;
  onLongPress?(): void;
  /** `tint` colours the background on hover and press; `fade` suits filled surfaces and images. */
  feedback?: "tint" | "fade";
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: an accessible name, and hover, press and disabled states. */
export function Touchable({
  label,
  onPress,
  onLongPress,
  feedback = "tint",
  role = "button",
  style,
  ...props
}: TouchableProps): ReactNode {
  // react-native-web activates only the button role with the space key.
  const needsSpaceKey = role !== "button" && onPress && !props.disabled;

  function handleLongPress(): void {
    playHaptic("lift");
    onLongPress?.();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress && handleLongPress}
      {...(needsSpaceKey && createKeyProps({ " ": onPress }))}
      {...props}
      style={({ pressed, hovered }) => [
        style,
        hovered &&
          !props.disabled &&
          (feedback === "tint" ? styles.tintHovered : styles.fadeHovered),
        pressed && (feedback === "tint" ? styles.tintPressed : styles.fadePressed),
        props.disabled && (props["aria-busy"] ? styles.busy : styles.disabled),
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  tintHovered: { backgroundColor: theme.colors.hovered },
  tintPressed: { backgroundColor: theme.colors.pressed },
  fadeHovered: { opacity: 0.92 },
  fadePressed: { opacity: 0.78 },
  busy: { opacity: 0.85 },
  disabled: { opacity: 0.45 },
}));
