import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../icon";
import { RADIUS } from "../theme/tokens";

/** The box of a checkbox. The enclosing Touchable carries the role and `aria-checked`. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View style={styles.box(isChecked)}>
      {isChecked && <Icon icon={Check} tone="onAccent" size={14} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: (isChecked: boolean) => ({
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: isChecked ? theme.colors.accent : theme.colors.fieldOutline,
    backgroundColor: isChecked ? theme.colors.accent : theme.colors.page,
  }),
}));
