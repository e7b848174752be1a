import { checkPrototype } from "@taptrail/core/flow/check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useProjectView } from "@/data/page-scope";
import { useUploadCount } from "@/features/images/use-uploads";
import { useSuggestionOffer } from "@/features/suggestions/use-suggestions";
import { useCommands } from "@/layout/command-registry";
import { useIsNarrow } from "@/layout/use-is-narrow";
import { Button, IconButton } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { CheckSheet } from "./check-sheet";

interface CheckButtonProps {
  /** Hides a count of nothing but missing links while images upload or the page offers links. */
  yieldsToSuggestions?: boolean;
}

/** The header control that counts the Prototype check's findings and opens them. */
export function CheckButton({ yieldsToSuggestions }: CheckButtonProps): ReactNode {
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  // The check reads the whole project, so it runs after the edit itself has been rendered.
  const view = useDeferredValue(useProjectView());
  const findings = useMemo(() => checkPrototype(view), [view]);
  const hasOffer = useSuggestionOffer() !== null;
  const isUploading = useUploadCount(view.project.id) > 0;
  const lacksOnlyLinks = findings.every(({ kind }) => kind === "orphan" || kind === "dead-end");
  const isHidden = yieldsToSuggestions && lacksOnlyLinks && (hasOffer || isUploading);
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);
  useCommands("Project", [
    { id: "prototype-check", label: "Prototype check", icon: CircleCheck, run: openSheet },
  ]);

  const appearance =
    findings.length > 0
      ? ({ icon: TriangleAlert, tone: "warning", label: `${findings.length} to check` } as const)
      : ({ icon: CircleCheck, tone: "muted", label: "Nothing to check" } as const);
  const Control = isCompact || isNarrow ? IconButton : Button;
  return (
    <>
      {!isHidden && <Control {...appearance} variant="ghost" onPress={openSheet} />}
      {isOpen && <CheckSheet findings={findings} onClose={() => setIsOpen(false)} />}
    </>
  );
}
