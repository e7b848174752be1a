import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "@/ui/controls/touchable";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { PROJECT_TAB_NAMES, PROJECT_TABS, type ProjectTabName } from "./project-tabs";

interface ProjectRailProps {
  label: string;
  value: ProjectTabName;
  onChange(name: ProjectTabName): void;
}

/** A project's tabs as a column, for a phone on its side, where height is scarce. */
export function ProjectRail({ label, value, onChange }: ProjectRailProps): ReactNode {
  return (
    <ScrollView showsVerticalScrollIndicator={false} style={styles.rail}>
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {PROJECT_TAB_NAMES.map((name) => {
          const isSelected = name === value;
          const tone = isSelected ? "text" : "muted";
          return (
            <Touchable
              key={name}
              role="tab"
              label={PROJECT_TABS[name].label}
              aria-selected={isSelected}
              onPress={() => onChange(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon icon={PROJECT_TABS[name].icon} tone={tone} />
              <Text size="caption" tone={tone} numberOfLines={1}>
                {PROJECT_TABS[name].label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  rail: { flexGrow: 0, flexShrink: 0 },
  tabs: { gap: 2, paddingLeft: 6, paddingVertical: 4 },
  tab: {
    minWidth: 64,
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 4,
    borderRadius: RADIUS.card,
  },
  selectedTab: { backgroundColor: theme.colors.field },
}));
