import { FlashList } from "@shopify/flash-list";
import { countMatches, MATCH_STATUSES, summarizeMatches } from "@taptrail/core/images/import-plan";
import { useMemo, useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { openAccountDialog } from "@/layout/open-account-dialog";
import { Divider } from "@/ui/card";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { PlainView } from "@/ui/plain-view";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import type { PickedMatch } from "./inspect-files";
import { REVIEW_ROW_HEIGHT, ReviewRow } from "./review-row";

/** Leaves room for the summary and the buttons, so that confirming needs no scrolling. */
const MAX_LIST_FRACTION = 0.45;

interface ReviewFormProps {
  matches: PickedMatch[];
  onClose(reviewedMatches: PickedMatch[]): void;
}

/** Null when there is nothing to do. */
function getConfirmLabel(matches: PickedMatch[]): string | null {
  const counts = countMatches(matches);
  if (counts.changed > 0) return "Update";
  return counts.new > 0 ? "Add" : null;
}

function ReviewForm({ matches, onClose }: ReviewFormProps): ReactNode {
  const maxListHeight = Math.round(useWindowDimensions().height * MAX_LIST_FRACTION);
  const [addedAsNew, setAddedAsNew] = useState<PickedMatch[]>([]);
  const rows = useMemo(
    () => MATCH_STATUSES.flatMap((status) => matches.filter((match) => match.status === status)),
    [matches],
  );
  const reviewedMatches = matches.map((match): PickedMatch =>
    addedAsNew.includes(match) ? { status: "new", image: match.image } : match,
  );
  const confirmLabel = getConfirmLabel(reviewedMatches);

  function toggleMatch(match: PickedMatch): void {
    const otherMatches = addedAsNew.filter((otherMatch) => otherMatch !== match);
    setAddedAsNew(addedAsNew.includes(match) ? otherMatches : [...otherMatches, match]);
  }

  return (
    <>
      <Column gap={2}>
        <Text role="status" font="medium" isTabular>
          {summarizeMatches(reviewedMatches)}
        </Text>
        <Text size="label" tone="muted">
          {confirmLabel
            ? "Files are matched to screens by name. Updated screens keep their hotspots and links."
            : "These screens are already up to date."}
        </Text>
      </Column>
      <View>
        <Divider />
        <PlainView
          style={{ height: Math.min(rows.length * (REVIEW_ROW_HEIGHT + 1), maxListHeight) }}
        >
          <FlashList
            data={rows}
            extraData={addedAsNew}
            keyExtractor={({ image }) => image.imageKey}
            ItemSeparatorComponent={Divider}
            // Recycled rows would be out of order for the Tab key.
            maxItemsInRecyclePool={0}
            nestedScrollEnabled
            renderItem={({ item }) => (
              <ReviewRow
                match={item}
                isAddedAsNew={addedAsNew.includes(item)}
                onToggle={() => toggleMatch(item)}
              />
            )}
          />
        </PlainView>
        <Divider />
      </View>
      <SheetActions
        buttons={[
          confirmLabel !== null && { label: "Cancel", onPress: () => onClose([]) },
          {
            label: confirmLabel ?? "Done",
            variant: "primary",
            onPress: () => onClose(reviewedMatches),
          },
        ]}
      />
    </>
  );
}

/** Resolves with the matches as the user confirmed them, or with none after Cancel. */
export function reviewMatches(matches: PickedMatch[]): Promise<PickedMatch[]> {
  return new Promise((resolve) =>
    openAccountDialog((closeDialog) => {
      function finishReview(reviewedMatches: PickedMatch[]): void {
        closeDialog();
        resolve(reviewedMatches);
      }
      return (
        <Sheet title="Update screens" width={520} onClose={() => finishReview([])}>
          <ReviewForm matches={matches} onClose={finishReview} />
        </Sheet>
      );
    }),
  );
}
