import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";

/** Reports every source as displayed at once. Find it by the test id "image" and read `source.uri`. */
export function Image({ onDisplay, ...props }) {
  const reportDisplay = useEffectEvent(() => onDisplay?.());
  useEffect(() => void reportDisplay(), [props.source?.uri]);
  return <View testID="image" {...props} />;
}

Image.prefetch = async () => true;
