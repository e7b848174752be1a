import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { createStore, useStore } from "zustand";
import { Column } from "@/ui/stack";
import { ProgressBar } from "@/ui/states";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";

/** Shorter work shows no progress, and a render per item would cost more than the item. */
const PROGRESS_INTERVAL_MS = 150;

const progressStore = createStore<{ label: string; fraction: number } | null>(() => null);

/** ImportProgress shows "`verb` 3 of 40" during `run`, which calls `startItem` before each item. */
export async function withProgress<Result>(
  verb: string,
  itemCount: number,
  run: (startItem: () => void) => Promise<Result>,
): Promise<Result> {
  let lastUpdateTime = Date.now();
  let startedCount = 0;
  try {
    return await run(() => {
      startedCount += 1;
      if (Date.now() - lastUpdateTime <= PROGRESS_INTERVAL_MS) return;
      lastUpdateTime = Date.now();
      const label = `${verb} ${startedCount} of ${itemCount}`;
      progressStore.setState({ label, fraction: (startedCount - 1) / itemCount }, true);
    });
  } finally {
    progressStore.setState(null, true);
  }
}

/** Processes `items` in order. */
export function runWithProgress<Item>(
  verb: string,
  items: Item[],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  return withProgress(verb, items.length, async (startItem) => {
    for (const item of items) {
      startItem();
      await processItem(item);
    }
  });
}

export function ImportProgress(): ReactNode {
  const progress = useStore(progressStore);
  if (!progress) return null;
  return (
    <View pointerEvents="none" style={styles.anchor}>
      <Column style={styles.card}>
        <Text size="label" isTabular>
          {progress.label}
        </Text>
        <ProgressBar label="Adding screens" fraction={progress.fraction} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  anchor: { position: "absolute", left: 0, right: 0, bottom: 24, alignItems: "center" },
  card: {
    width: 240,
    padding: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
    boxShadow: theme.overlayShadow,
  },
}));
