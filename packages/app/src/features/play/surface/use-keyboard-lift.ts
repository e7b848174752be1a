import { useEffect, useState } from "react";
import { Keyboard, TextInput } from "react-native";

const FIELD_MARGIN = 32;

/** How far the surface must move up for the focused text field to clear the on-screen keyboard. */
export function useKeyboardLift(): number {
  const [lift, setLift] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", ({ endCoordinates }) =>
        TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, y, _width, height) => {
          const overlap = y + height + FIELD_MARGIN - endCoordinates.screenY;
          setLift((currentLift) => Math.max(currentLift + overlap, 0));
        }),
      ),
      Keyboard.addListener("keyboardDidHide", () => setLift(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return lift;
}
