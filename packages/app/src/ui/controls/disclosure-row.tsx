import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../icon";
import { Column } from "../stack";
import { Text } from "../text";
import { Touchable } from "./touchable";

interface DisclosureRowProps {
  label: string;
  isExpanded: boolean;
  onPress(): void;
}

/** A card's row that shows or hides what follows it. */
export function DisclosureRow({ label, isExpanded, onPress }: DisclosureRowProps): ReactNode {
  return (
    <Touchable label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      <Column fill>
        <Text size="label">{label}</Text>
      </Column>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    _web: { outlineOffset: -2 },
  },
});
