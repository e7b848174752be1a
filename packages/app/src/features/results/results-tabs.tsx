import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SegmentedControl, type Option } from "@/ui/controls/segmented-control";
import { useIsCompact } from "@/ui/density";

/** The maximum width of the content of every tab, so that all start where the tabs do. */
export const RESULTS_WIDTH = 1112;

interface ResultsTabsProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Fills a phone's width. When wide, it takes its own and scrolls if a study has many tasks. */
export function ResultsTabs<Value extends string>(props: ResultsTabsProps<Value>): ReactNode {
  if (useIsCompact()) {
    return (
      <View style={styles.compact}>
        <SegmentedControl {...props} />
      </View>
    );
  }
  return (
    <View style={styles.wide}>
      <ScrollView horizontal contentContainerStyle={{ paddingHorizontal: 32, paddingVertical: 12 }}>
        <SegmentedControl {...props} isDense={false} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  compact: { paddingHorizontal: 16, paddingBottom: 8 },
  wide: { borderBottomWidth: 1, borderColor: theme.colors.divider },
}));
