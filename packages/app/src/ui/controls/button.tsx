import type { LucideIcon } from "lucide-react-native";
import { createContext, use, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useDensity, useIsLargeText } from "../density";
import { Icon, Spinner } from "../icon";
import { Tooltip } from "../overlays/tooltip";
import { Text } from "../text";
import { RADIUS, type Tone } from "../theme/tokens";
import { Touchable, type TouchableProps } from "./touchable";

const LABEL_TONES = {
  primary: "onAccent",
  secondary: "text",
  ghost: "text",
  destructive: "onDestructive",
} as const;

/** False inside a row that takes its width from its buttons, where they have no width to share. */
export const CanFillContext = createContext(true);

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  /** One `primary` per view; `destructive` only in a confirmation. */
  variant?: keyof typeof LABEL_TONES;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  tone?: Tone;
  isPending?: boolean;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
}

export function Button({
  variant = "secondary",
  icon,
  trailingIcon,
  tone = LABEL_TONES[variant],
  isPending,
  fill,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { controlHeight, isTouch } = useDensity();
  const canFill = use(CanFillContext);
  const isFilling = Boolean(fill) && canFill;
  const isLargeText = useIsLargeText();
  const iconSize = isTouch ? 18 : 16;
  return (
    <Touchable
      {...props}
      aria-busy={isPending}
      disabled={disabled || isPending}
      feedback={variant === "primary" || variant === "destructive" ? "fade" : "tint"}
      style={[
        styles.button(controlHeight),
        styles[variant],
        isFilling && (isLargeText ? styles.fillByLabel : styles.fillEqually),
        style,
      ]}
    >
      {isPending ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={iconSize} />
      )}
      <Text tone={tone} numberOfLines={isFilling && isLargeText ? 2 : 1}>
        {props.label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={iconSize} />}
    </Touchable>
  );
}

export interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: LucideIcon;
  variant?: "ghost" | "secondary" | "primary";
  tone?: Tone;
  isActive?: boolean;
}

export function IconButton({
  icon,
  variant = "ghost",
  tone = LABEL_TONES[variant],
  isActive,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { controlHeight } = useDensity();
  return (
    <Tooltip text={props.label}>
      <Touchable
        {...props}
        feedback={variant === "primary" ? "fade" : "tint"}
        style={[styles.square(controlHeight), styles[variant], isActive && styles.active, style]}
      >
        <Icon icon={icon} tone={isActive ? "accent" : tone} />
      </Touchable>
    </Tooltip>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (minHeight: number) => ({
    minHeight,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  }),
  square: (size: number) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  }),
  fillEqually: { flex: 1 },
  fillByLabel: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
  primary: { backgroundColor: theme.colors.accent },
  secondary: { borderWidth: 1, borderColor: theme.colors.outline },
  ghost: { backgroundColor: "transparent" },
  destructive: { backgroundColor: theme.colors.destructive },
  active: { backgroundColor: theme.colors.selected },
}));
