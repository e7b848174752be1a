import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** VoiceOver and TalkBack skip a transparent view, so a control must not fade out while one is on. */
export function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
