import { describeAmount } from "@taptrail/core/suggestions/describe";
import { suggestLinks } from "@taptrail/core/suggestions/suggest-links";
import type { Suggestion } from "@taptrail/core/suggestions/suggestion";
import { buildAcceptEdits, buildDismissEdits } from "@taptrail/core/suggestions/suggestion-edits";
import { formatCount } from "@taptrail/core/text/format";
import { Redirect } from "expo-router";
import ScanText from "lucide-react-native/icons/scan-text";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { usePermission, useProjectScope, useProjectStore, useProjectView } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useApplyEdits } from "@/data/use-apply-edits";
import { useReadings, useReadingsQuery } from "@/data/use-readings";
import { goBack } from "@/layout/go-back";
import { Page } from "@/layout/page";
import { getProjectLink } from "@/layout/parent-links";
import { generateId } from "@/platform/generate-id";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { EmptyState, ErrorState, LoadingState } from "@/ui/states";
import { SuggestionList } from "./suggestion-list";
import { usePendingCount } from "./use-suggestions";

function NoSuggestions({ onClose }: { onClose(): void }): ReactNode {
  const { isPending, error, refetch } = useReadingsQuery(useProjectScope().id);
  const pendingCount = usePendingCount();
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (isPending) return <LoadingState />;
  if (pendingCount > 0) {
    return (
      <EmptyState
        icon={ScanText}
        title="Looking for links"
        description={`${formatCount(pendingCount, "screen")} left to read. You can keep working meanwhile.`}
      />
    );
  }
  return (
    <EmptyState
      icon={WandSparkles}
      title="No links to suggest"
      description="Taptrail looks for tab bars, back arrows and labels that name another screen. Open a screen to link the rest."
    >
      <Button label="Go to Screens" onPress={onClose} />
    </EmptyState>
  );
}

export function SuggestionsPage(): ReactNode {
  const isCompact = useIsCompact();
  const canEdit = usePermission("content.write");
  const view = useProjectView();
  const { getView } = useProjectStore();
  const readings = useReadings();
  const applyEdits = useApplyEdits();
  const suggestions = useMemo(() => suggestLinks(view, readings), [view, readings]);
  const [choicesById, setChoicesById] = useState<Record<string, boolean>>({});
  const setChoice = useCallback(
    (id: string, isChecked: boolean) =>
      setChoicesById((choices) => ({ ...choices, [id]: isChecked })),
    [],
  );
  const projectHref = paths.project(view.project.id);
  if (!canEdit) return <Redirect href={projectHref} />;

  const isChecked = ({ id, isConfident }: Suggestion): boolean => choicesById[id] ?? isConfident;
  const checkedSuggestions = suggestions.filter(isChecked);
  const isRejected = (suggestion: Suggestion): boolean =>
    !isChecked(suggestion) && (suggestion.isConfident || checkedSuggestions.length === 0);
  const closePage = (): void => goBack(projectHref);

  function applyChoices(): void {
    // Read again, so that a second press finds nothing left to add.
    const openSuggestions = suggestLinks(getView(), readings);
    const accepted = openSuggestions.filter(isChecked);
    const edits = [
      ...buildAcceptEdits(accepted, generateId),
      ...buildDismissEdits(openSuggestions.filter(isRejected)),
    ];
    const undoMessage =
      accepted.length > 0 ? `Added ${describeAmount(accepted)}` : "Suggestions dismissed";
    if (edits.length > 0 && applyEdits(edits, { undoMessage })) closePage();
  }

  const buttons = suggestions.length > 0 && (
    <>
      <Button label="Not now" onPress={closePage} />
      <Button
        variant={checkedSuggestions.length > 0 ? "primary" : "secondary"}
        label={
          checkedSuggestions.length > 0
            ? `Add ${describeAmount(checkedSuggestions)}`
            : "Dismiss all"
        }
        fill={isCompact}
        onPress={applyChoices}
      />
    </>
  );
  return (
    <Page
      title="Suggested links"
      parents={[getProjectLink(view.project)]}
      backHref={projectHref}
      actions={!isCompact && buttons}
      dock={isCompact && buttons}
    >
      {suggestions.length > 0 ? (
        <SuggestionList suggestions={suggestions} isChecked={isChecked} onChange={setChoice} />
      ) : (
        <NoSuggestions onClose={closePage} />
      )}
    </Page>
  );
}
