import { describeAmount } from "@taptrail/core/suggestions/describe";
import { suggestLinks } from "@taptrail/core/suggestions/suggest-links";
import { buildDismissEdits } from "@taptrail/core/suggestions/suggestion-edits";
import { formatCount } from "@taptrail/core/text/format";
import { router } from "expo-router";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProjectStore } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useApplyEdits } from "@/data/use-apply-edits";
import { useReadings } from "@/data/use-readings";
import { Card, CardRow } from "@/ui/card";
import { Button, IconButton } from "@/ui/controls/button";
import { useIsCompact, useIsLargeText } from "@/ui/density";
import { Icon, Spinner } from "@/ui/icon";
import { useSuggestionOffer } from "./use-suggestions";

/** Offers the links that were found, above a project's screens. */
export function SuggestionsCard(): ReactNode {
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const { scope, getView } = useProjectStore();
  const applyEdits = useApplyEdits();
  const readings = useReadings();
  const offer = useSuggestionOffer();
  if (!offer) return null;

  const { suggestions, pendingCount } = offer;
  const isReading = pendingCount > 0;
  const amount = describeAmount(suggestions);
  const progressTitle = suggestions.length > 0 ? `${amount} so far` : "Looking for links";
  // The card does not scroll away, so with large text it keeps to its title.
  const hint = isLargeText ? undefined : "Add them in one step";
  const dismissAll = (): boolean =>
    applyEdits(buildDismissEdits(suggestLinks(getView(), readings)), {
      undoMessage: "Suggestions dismissed",
    });
  const actions = suggestions.length > 0 && (
    <>
      <Button
        label="Review"
        aria-label="Review suggested links"
        onPress={() => router.push(paths.suggestions(scope.id))}
      />
      {!isReading && (
        <IconButton icon={X} label="Dismiss suggested links" tone="muted" onPress={dismissAll} />
      )}
    </>
  );
  return (
    <View role="region" aria-label="Suggested links" style={styles.container(isCompact)}>
      <Card>
        <CardRow
          leading={
            isReading ? <Spinner tone="accent" /> : <Icon icon={WandSparkles} tone="accent" />
          }
          title={isReading ? progressTitle : `${amount} found`}
          description={isReading ? `${formatCount(pendingCount, "screen")} left to read` : hint}
          actions={actions}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: (isCompact: boolean) => ({
    paddingHorizontal: isCompact ? 16 : 24,
    paddingTop: isCompact ? 4 : 16,
    paddingBottom: isCompact ? 8 : 0,
  }),
});
