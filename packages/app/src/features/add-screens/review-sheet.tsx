import { FlashList } from "@shopify/flash-list";
import { formatFilePath } from "@taptrail/core/images/file-names";
import { countMatches, reassignScreen, summarizeMatches } from "@taptrail/core/images/import-match";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { ProjectContext, useProjectView } from "@/data/page-scope";
import type { ProjectStore } from "@/data/project-store";
import { ScreenPicker } from "@/features/screen-picker/screen-picker";
import { openAccountDialog } from "@/layout/open-account-dialog";
import { Divider } from "@/ui/card";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { PlainView } from "@/ui/plain-view";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import type { PickedImage, PickedMatch } from "./inspect-files";
import { ReviewRow } from "./review-row";

/** Room for the title, the summary and the buttons, so that confirming needs no scrolling. */
const RESERVED_HEIGHT = 320;
const MIN_LIST_HEIGHT = 200;

/** Null when there is nothing to do. */
function getConfirmLabel(matches: PickedMatch[]): string | null {
  const counts = countMatches(matches);
  if (counts.changed > 0) return "Update";
  return counts.new > 0 ? "Add" : null;
}

/** What asks for a decision is listed first. */
function getListPriority(match: PickedMatch): number {
  if (match.status === "new") return match.suggestion ? 0 : 2;
  if (match.status === "unchanged") return 3;
  return match.basis === "name" ? 1 : 0;
}

interface ScreenChoiceProps {
  match: PickedMatch;
  onPick(screen: Screen): void;
  onBack(): void;
}

function ScreenChoice({ match, onPick, onBack }: ScreenChoiceProps): ReactNode {
  const { screensById, sections } = useProjectView();
  const question = `Which screen should ${formatFilePath(match.image)} update?`;
  const getSectionName = ({ id }: { id: string }): string | undefined =>
    sections.find((section) => section.id === screensById.get(id)?.sectionId)?.name;

  function pickScreen(screenId: string): void {
    const screen = screensById.get(screenId);
    if (screen) onPick(screen);
    onBack();
  }

  return (
    <>
      <Text font="medium">{question}</Text>
      <ScreenPicker
        label={question}
        selectedIds={match.status === "new" ? [] : [match.screen.id]}
        describeScreen={sections.length > 0 ? getSectionName : undefined}
        onPick={pickScreen}
      />
      <SheetActions buttons={[{ label: "Back", onPress: onBack }]} />
    </>
  );
}

interface ReviewFormProps {
  matches: PickedMatch[];
  onClose(reviewedMatches: PickedMatch[]): void;
}

function ReviewForm({ matches: initialMatches, onClose }: ReviewFormProps): ReactNode {
  const maxListHeight = Math.max(useWindowDimensions().height - RESERVED_HEIGHT, MIN_LIST_HEIGHT);
  const [contentHeight, setContentHeight] = useState(0);
  // The rows are sorted once, so that none moves when the user changes it.
  const [rows, setRows] = useState(() =>
    [...initialMatches].sort((first, second) => getListPriority(first) - getListPriority(second)),
  );
  const [addedAsNew, setAddedAsNew] = useState<PickedImage[]>([]);
  const [choice, setChoice] = useState({ rowIndex: 0, isOpen: false });

  const rowsByImage = new Map(rows.map((row) => [row.image, row]));
  const reviewedMatches = initialMatches.map(({ image }): PickedMatch => {
    const row = rowsByImage.get(image);
    return row && !addedAsNew.includes(image) ? row : { status: "new", image };
  });
  const confirmLabel = getConfirmLabel(reviewedMatches);

  function setIsAddedAsNew(image: PickedImage, isAddedAsNew: boolean): void {
    const otherImages = addedAsNew.filter((otherImage) => otherImage !== image);
    setAddedAsNew(isAddedAsNew ? [...otherImages, image] : otherImages);
  }

  function assignScreen(image: PickedImage, screen: Screen): void {
    setRows(reassignScreen(rows, image, screen));
    setIsAddedAsNew(image, false);
  }

  const chosenRow = choice.isOpen && rows[choice.rowIndex];
  if (chosenRow) {
    return (
      <ScreenChoice
        match={chosenRow}
        onPick={(screen) => assignScreen(chosenRow.image, screen)}
        onBack={() => setChoice({ ...choice, isOpen: false })}
      />
    );
  }
  return (
    <>
      <Column gap={2}>
        <Text role="status" font="medium" isTabular>
          {summarizeMatches(reviewedMatches)}
        </Text>
        <Text size="label" tone="muted">
          {confirmLabel
            ? "Updated screens keep their links, and hotspots follow their buttons."
            : "These screens are already up to date."}
        </Text>
      </Column>
      <View>
        <Divider />
        <PlainView style={{ height: Math.min(contentHeight || maxListHeight, maxListHeight) }}>
          <FlashList
            data={rows}
            extraData={addedAsNew}
            keyExtractor={({ image }) => image.imageKey}
            ItemSeparatorComponent={Divider}
            initialScrollIndex={choice.rowIndex || undefined}
            // Recycled rows would be out of order for the Tab key.
            maxItemsInRecyclePool={0}
            nestedScrollEnabled
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            renderItem={({ item, index }) => (
              <ReviewRow
                match={item}
                isAddedAsNew={addedAsNew.includes(item.image)}
                onToggle={() => setIsAddedAsNew(item.image, !addedAsNew.includes(item.image))}
                onAssign={(screen) => assignScreen(item.image, screen)}
                onChooseScreen={() => setChoice({ rowIndex: index, isOpen: true })}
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
export function reviewMatches(
  projectStore: ProjectStore,
  matches: PickedMatch[],
): Promise<PickedMatch[]> {
  const title = matches.every(({ status }) => status === "new") ? "Add screens" : "Update screens";
  return new Promise((resolve) =>
    openAccountDialog((closeDialog) => {
      function finishReview(reviewedMatches: PickedMatch[]): void {
        closeDialog();
        resolve(reviewedMatches);
      }
      return (
        <Sheet title={title} width={820} onClose={() => finishReview([])}>
          <ProjectContext value={projectStore}>
            <ReviewForm matches={matches} onClose={finishReview} />
          </ProjectContext>
        </Sheet>
      );
    }),
  );
}
