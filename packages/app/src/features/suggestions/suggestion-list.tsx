import { describeAmount, groupSuggestions } from "@taptrail/core/suggestions/describe";
import type { Suggestion } from "@taptrail/core/suggestions/suggestion";
import { formatCount } from "@taptrail/core/text/format";
import ScanText from "lucide-react-native/icons/scan-text";
import { useDeferredValue, useState, type ReactNode } from "react";
import { Card, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { ScrollColumn } from "@/ui/scroll-column";
import { Column } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { Text } from "@/ui/text";
import { SuggestionRow } from "./suggestion-row";
import { usePendingCount } from "./use-suggestions";

/** Each row decodes a picture, so a long list is shown a page at a time. */
const ROWS_PER_PAGE = 40;
/** These fill a window. The rest of the page follows in the background. */
const FIRST_ROW_COUNT = 8;

interface SuggestionListProps {
  suggestions: Suggestion[];
  isChecked(suggestion: Suggestion): boolean;
  onChange(id: string, isChecked: boolean): void;
}

export function SuggestionList({
  suggestions,
  isChecked,
  onChange,
}: SuggestionListProps): ReactNode {
  const pendingCount = usePendingCount();
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const mountedRowCount = useDeferredValue(rowCount, FIRST_ROW_COUNT);
  const confidentSuggestions = suggestions.filter(({ isConfident }) => isConfident);
  const hasConfident = confidentSuggestions.length > 0;
  const orderedSuggestions = groupSuggestions(suggestions).flatMap((group) => group.suggestions);
  const hiddenCount = suggestions.length - rowCount;
  return (
    <ScrollColumn>
      <Column gap={4}>
        <Text role="heading" aria-level={2} size="heading">
          {hasConfident
            ? `Taptrail found ${describeAmount(confidentSuggestions)} in your screens`
            : "These might be links"}
        </Text>
        <Text tone="muted">
          {hasConfident ? "Untick any that are wrong." : "Tick any that are right."} You can undo
          all of them in one step.
        </Text>
      </Column>
      {pendingCount > 0 && (
        <Notice
          icon={ScanText}
          message={`${formatCount(pendingCount, "screen")} left to read. More links may appear.`}
        />
      )}
      {groupSuggestions(orderedSuggestions.slice(0, mountedRowCount)).map((group) => (
        <LabeledGroup key={group.id} title={group.title}>
          <Card>
            {group.suggestions.map((suggestion) => (
              <SuggestionRow
                key={suggestion.id}
                suggestion={suggestion}
                isChecked={isChecked(suggestion)}
                onChange={onChange}
              />
            ))}
          </Card>
        </LabeledGroup>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${Math.min(hiddenCount, ROWS_PER_PAGE)} more`}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </ScrollColumn>
  );
}
