import { listIds } from "@taptrail/core/editor/scene";
import { formatCount } from "@taptrail/core/text/format";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenPicker } from "@/features/screen-picker/screen-picker";
import { Button, type ButtonProps } from "@/ui/controls/button";
import { Spinner } from "@/ui/icon";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import type { ScreenChoice } from "./use-screen-choice";

/** The height of the rest of the sheet, so that its buttons stay in view where they can. */
const RESERVED_HEIGHT = 500;
const MIN_GRID_HEIGHT = 200;

function describeMatches({ isMatching, matchError, matchingIds }: ScreenChoice): string {
  if (isMatching) return "Looking for screens that match…";
  if (matchError) return "Couldn't look for matches. Tick the screens yourself.";
  if (matchingIds.size === 0) return "No other screen seems to have it";
  return `${formatCount(matchingIds.size, "screen seems", "screens seem")} to have it too`;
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
  const insets = useSafeAreaInsets();
  const availableHeight = useWindowDimensions().height - insets.top - insets.bottom;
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
        maxHeight={Math.max(availableHeight - RESERVED_HEIGHT, MIN_GRID_HEIGHT)}
        selectedIds={chosenIds}
        onPick={(screenId) => choice.setChosen([screenId], !chosenIds.includes(screenId))}
      />
    </Column>
  );
}
