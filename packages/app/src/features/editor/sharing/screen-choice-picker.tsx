import { listIds } from "@taptrail/core/editor/scene";
import { formatCount } from "@taptrail/core/text/format";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { ScreenPicker } from "@/features/screen-picker/screen-picker";
import { Button, type ButtonProps } from "@/ui/controls/button";
import { Spinner } from "@/ui/icon";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import type { ScreenChoice } from "./use-screen-choice";

/** Leaves room in the sheet for its options and its button. */
const GRID_HEIGHT_FRACTION = 0.34;

function describeMatches({ isMatching, matchError, matchingIds }: ScreenChoice): string {
  if (isMatching) return "Looking for screens that match…";
  if (matchError) return "Couldn't look for matches. Tick the screens yourself.";
  if (matchingIds.size === 0) return "No other screen looks the same there";
  return `${formatCount(matchingIds.size, "screen looks", "screens look")} the same there`;
}

/** The one bulk action that is most useful now. */
function getBulkAction(choice: ScreenChoice): ButtonProps {
  const { screens, chosenScreens, matchingIds, setChosen } = choice;
  if (choice.matchError) return { label: "Retry", onPress: choice.retryMatching };
  if (chosenScreens.filter(({ id }) => matchingIds.has(id)).length < matchingIds.size)
    return { label: "Tick matches", onPress: () => setChosen([...matchingIds], true) };
  const isAllChosen = chosenScreens.length === screens.length;
  return {
    label: isAllChosen ? "Untick all" : "Tick all",
    onPress: () => setChosen(listIds(screens), !isAllChosen),
  };
}

export function ScreenChoicePicker({ choice }: { choice: ScreenChoice }): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const chosenIds = listIds(choice.chosenScreens);
  return (
    <Column gap={4}>
      <Row>
        {choice.isMatching && <Spinner />}
        <Column fill>
          <Text role="status" size="label" tone="muted">
            {describeMatches(choice)}
          </Text>
        </Column>
        <Button variant="ghost" tone="accent" {...getBulkAction(choice)} />
      </Row>
      <ScreenPicker
        isMultiple
        label="Screens"
        screens={choice.screens}
        maxHeight={windowHeight * GRID_HEIGHT_FRACTION}
        selectedIds={chosenIds}
        onPick={(screenId) => choice.setChosen([screenId], !chosenIds.includes(screenId))}
      />
    </Column>
  );
}
