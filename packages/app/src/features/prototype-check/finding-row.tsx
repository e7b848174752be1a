import type { Finding } from "@taptrail/core/flow/check";
import type { ReactNode } from "react";
import { usePermission } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useApplyEdits } from "@/data/use-apply-edits";
import { SmallThumbnail } from "@/features/screen-picker/small-thumbnail";
import { CardRow } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { describeFinding } from "./describe-finding";

const TIMER_KINDS: Finding["kind"][] = ["unlinked-timer", "stuck-loading", "timer-loop"];

/** The editor, opened at the fields that mend `finding`. */
function getFindingHref(finding: Finding): string {
  const { projectId, id } = finding.screen;
  if (TIMER_KINDS.includes(finding.kind)) return paths.timer(projectId, id);
  return paths.editor(projectId, id, "hotspot" in finding ? finding.hotspot.id : undefined);
}

interface FindingRowProps {
  finding: Finding;
  onOpen(href: string): void;
  onChooseLinkSource(): void;
}

export function FindingRow({ finding, onOpen, onChooseLinkSource }: FindingRowProps): ReactNode {
  const canEdit = usePermission("content.write");
  const applyEdits = useApplyEdits();
  const { screen } = finding;
  const markAsChecked = (): boolean =>
    applyEdits([{ op: "update", entity: "screen", id: screen.id, payload: { isResized: false } }]);
  const actionsByKind: Partial<Record<Finding["kind"], ReactNode>> = {
    resized: (
      <Button label="Dismiss" aria-label={`Dismiss ${screen.name}`} onPress={markAsChecked} />
    ),
    orphan: (
      <Button
        label="Link from"
        aria-label={`Link from another screen to ${screen.name}`}
        onPress={onChooseLinkSource}
      />
    ),
  };
  return (
    <CardRow
      title={screen.name}
      // An orphan needs no description beside its group heading and its button.
      description={finding.kind === "orphan" && canEdit ? undefined : describeFinding(finding)}
      leading={<SmallThumbnail image={screen} />}
      actions={canEdit && actionsByKind[finding.kind]}
      onPress={() => onOpen(getFindingHref(finding))}
    />
  );
}
