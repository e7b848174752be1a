import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

/** `tick` marks a step during a drag, `confirm` a result, and `lift` a long press. */
type HapticName = "tick" | "confirm" | "lift";

// These three exist on every supported Android version, and follow the touch feedback setting.
const ANDROID_HAPTICS: Record<HapticName, AndroidHaptics> = {
  tick: AndroidHaptics.Clock_Tick,
  confirm: AndroidHaptics.Context_Click,
  lift: AndroidHaptics.Long_Press,
};

const IOS_HAPTICS: Record<HapticName, () => Promise<void>> = {
  tick: () => selectionAsync(),
  confirm: () => impactAsync(ImpactFeedbackStyle.Light),
  lift: () => impactAsync(ImpactFeedbackStyle.Medium),
};

export function playHaptic(name: HapticName): void {
  if (Platform.OS === "android") void performAndroidHapticsAsync(ANDROID_HAPTICS[name]);
  else void IOS_HAPTICS[name]();
}
