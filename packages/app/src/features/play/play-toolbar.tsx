import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useSafeAreaInsets, type EdgeInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import type { Command } from "@/ui/command";
import { Touchable, type TouchableProps } from "@/ui/controls/touchable";
import { useDensity } from "@/ui/density";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { STAGE_COLORS } from "./play-stage";

/** The kit's buttons follow the theme, and the stage does not. */
function StageButton({ icon: Glyph, ...props }: TouchableProps & { icon?: LucideIcon }): ReactNode {
  const { controlHeight, iconSize } = useDensity();
  return (
    <Touchable {...props} style={styles.button(controlHeight)}>
      {Glyph && <Glyph color={STAGE_COLORS.text} size={iconSize} strokeWidth={1.75} />}
      <Text style={styles.text}>{props.label}</Text>
    </Touchable>
  );
}

interface PlayToolbarProps {
  screenName: string;
  subtitle: string;
  commands: Command[];
}

/** The controls above the device frame. */
export function PlayToolbar({ screenName, subtitle, commands }: PlayToolbarProps): ReactNode {
  return (
    <Row gap={4} style={styles.toolbar(useSafeAreaInsets())}>
      <Row fill>
        <Text size="title" numberOfLines={1} style={[styles.mutedText, styles.subtitle]}>
          {subtitle}
        </Text>
        <Text aria-hidden size="title" style={styles.mutedText}>
          /
        </Text>
        <Text role="heading" size="title" numberOfLines={1} style={styles.text}>
          {screenName}
        </Text>
      </Row>
      {commands.map(({ id, label, icon, run }) => (
        <StageButton key={id} label={label} icon={icon} onPress={run} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: ({ top, left, right }: EdgeInsets) => ({
    minHeight: 48 + top,
    paddingTop: top,
    paddingLeft: Math.max(left, 16),
    paddingRight: Math.max(right, 12),
    backgroundColor: STAGE_COLORS.sidebar,
  }),
  button: (minHeight: number) => ({
    minHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  }),
  text: { color: STAGE_COLORS.text },
  mutedText: { color: STAGE_COLORS.muted },
  // The subtitle is truncated first.
  subtitle: { flexShrink: 1000, minWidth: 24 },
});
