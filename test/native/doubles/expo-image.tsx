import { useEffectEvent, useLayoutEffect } from "react";
import { View } from "react-native";

/** Reports every source as displayed at once. Find it by the test id "image" and read `source.uri`. */
export function Image({ onDisplay, ...props }) {
  const reportDisplay = useEffectEvent(() => onDisplay?.());
  // A passive effect can run after `waitFor` has returned, and so outside `act`.
  useLayoutEffect(() => void reportDisplay(), [props.source?.uri]);
  return <View testID="image" {...props} />;
}

Image.prefetch = async () => true;
