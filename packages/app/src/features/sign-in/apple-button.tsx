import { height, svgPathData, width } from "@fortawesome/free-brands-svg-icons/faApple";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import type { ButtonProps } from "@/ui/controls/button";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity } from "@/ui/density";
import { Spinner } from "@/ui/icon";
import { Text } from "@/ui/text";
import { ThemeColors } from "@/ui/theme-colors";
import { RADIUS } from "@/ui/theme/tokens";

type AppleButtonProps = Pick<ButtonProps, "label" | "isPending" | "disabled" | "onPress">;

/** Apple's guidelines ask for its logo on a black button, or on a white one in dark mode. */
export function AppleButton({ isPending, ...props }: AppleButtonProps): ReactNode {
  const { controlHeight, iconSize } = useDensity();
  return (
    <Touchable
      {...props}
      aria-busy={isPending}
      feedback="fade"
      style={styles.button(controlHeight)}
    >
      {isPending ? (
        <Spinner tone="onAccent" />
      ) : (
        <ThemeColors>
          {(colors) => (
            <Svg aria-hidden width={iconSize} height={iconSize} viewBox={`0 0 ${width} ${height}`}>
              <Path d={svgPathData} fill={colors.onAccent} />
            </Svg>
          )}
        </ThemeColors>
      )}
      <Text tone="onAccent" numberOfLines={1}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (minHeight: number) => ({
    minHeight,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    backgroundColor: theme.colors.text,
  }),
}));
