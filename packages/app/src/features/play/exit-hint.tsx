import { useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { HAS_COARSE_POINTER } from "@/platform/pointer";
import { preferenceStore } from "@/platform/preference-store";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { STAGE_COLORS } from "./play-stage";

const SEEN_KEY = "taptrail.play-hint-seen";
const DURATION_MS = 5000;
const MESSAGE = HAS_COARSE_POINTER
  ? "Long-press or tap with two fingers to exit"
  : "Press Esc to exit";

/** Says how to leave Play, once on each device. Taps pass through it. */
export function ExitHint(): ReactNode {
  const [isVisible, setIsVisible] = useState(() => preferenceStore.getItem(SEEN_KEY) === null);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!isVisible) return;
    preferenceStore.setItem(SEEN_KEY, "true");
    AccessibilityInfo.announceForAccessibility(MESSAGE);
    const timeout = setTimeout(() => setIsVisible(false), DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isVisible]);

  if (!isVisible) return null;
  return (
    <View role="status" pointerEvents="none" style={styles.hint(insets.top)}>
      <Text size="label" isCentered style={styles.message}>
        {MESSAGE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: (topInset: number) => ({
    position: "absolute",
    top: topInset + 8,
    alignSelf: "center",
    marginHorizontal: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: STAGE_COLORS.outline,
    backgroundColor: STAGE_COLORS.card,
  }),
  message: { color: STAGE_COLORS.text },
});
