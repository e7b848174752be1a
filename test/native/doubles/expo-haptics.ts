export {
  AndroidHaptics,
  ImpactFeedbackStyle,
} from "../../../node_modules/expo-haptics/src/Haptics.types";

/** Each haptic that has played, under the library's name for it. */
export const playedHaptics: string[] = [];

export async function impactAsync(style) {
  playedHaptics.push(style);
}

export async function selectionAsync() {
  playedHaptics.push("selection");
}

export async function performAndroidHapticsAsync(type) {
  playedHaptics.push(type);
}
