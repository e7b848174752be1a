import type { Tables } from "@taptrail/core/documents/document";
import { getRowName } from "@taptrail/core/documents/row-name";
import { isRestorable } from "@taptrail/core/edits/apply-edits";
import { formatCount, formatRelativeTime } from "@taptrail/core/text/format";
import type { Row } from "@taptrail/protocol/entities/registry";
import { LIMITS } from "@taptrail/protocol/limits";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useProject } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { ScreenRowList } from "@/features/screen-picker/screen-row-list";
import { SmallThumbnail } from "@/features/screen-picker/small-thumbnail";
import { CardRow, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { Sheet } from "@/ui/overlays/sheet";
import { EmptyState } from "@/ui/states";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";

const EXPLANATION = `What you delete stays here for ${LIMITS.restoreDays} days, and is then erased. Screens come back with their links, and tests with their results and recordings.`;

const GROUPS = [
  { entity: "screen", title: "Screens" },
  { entity: "section", title: "Sections" },
  { entity: "test", title: "Tests" },
  { entity: "endpoint", title: "Endpoints" },
  { entity: "environment", title: "Environments" },
] as const;

type ListedEntity = (typeof GROUPS)[number]["entity"];
type DeletedRow = Row<ListedEntity> & { deletedAt: string };

interface DeletedGroupProps {
  entity: ListedEntity;
  title: string;
  rows: DeletedRow[];
}

function getOrder(row: DeletedRow): number {
  return "order" in row ? row.order : 0;
}

/** Most recently deleted first. */
function listDeletedRows(tables: Tables, entity: ListedEntity, now: number): DeletedRow[] {
  return [...tables[entity].values()]
    .filter((row): row is DeletedRow => isRestorable(row, now))
    .sort(
      (first, second) =>
        second.deletedAt.localeCompare(first.deletedAt) || getOrder(first) - getOrder(second),
    );
}

function describeDeletion(row: DeletedRow, now: number): string {
  const text = `Deleted ${formatRelativeTime(row.deletedAt, now)}`;
  return "status" in row && row.status === "live" ? `${text} · Restoring reopens its link` : text;
}

function DeletedGroup({ entity, title, rows }: DeletedGroupProps): ReactNode {
  const applyEdits = useApplyEdits();
  const now = useNow();

  function restoreRows(restoredRows: DeletedRow[], description: string): void {
    applyEdits(
      restoredRows.map(({ id }) => ({ op: "restore", entity, id })),
      { undoMessage: `Restored ${description}` },
    );
  }

  const restoreAllButton = rows.length > 1 && (
    <Button
      variant="ghost"
      tone="accent"
      label="Restore all"
      aria-label={`Restore all ${title.toLowerCase()}`}
      onPress={() => restoreRows(rows, formatCount(rows.length, entity))}
    />
  );
  return (
    <LabeledGroup title={title} action={restoreAllButton}>
      <ScreenRowList
        items={rows}
        renderRow={(row) => (
          <CardRow
            key={row.id}
            title={getRowName(row)}
            description={describeDeletion(row, now)}
            leading={"imageKey" in row && <SmallThumbnail image={row} />}
            actions={
              <Button
                label="Restore"
                aria-label={`Restore ${getRowName(row)}`}
                onPress={() => restoreRows([row], getRowName(row))}
              />
            }
          />
        )}
      />
    </LabeledGroup>
  );
}

export function RecentlyDeletedSheet({ onClose }: { onClose(): void }): ReactNode {
  const tables = useProject((view) => view.tables);
  const now = useNow();
  const groups = GROUPS.map((group) => ({
    ...group,
    rows: listDeletedRows(tables, group.entity, now),
  })).filter(({ rows }) => rows.length > 0);
  return (
    <Sheet title="Recently deleted" width={480} onClose={onClose}>
      {groups.length === 0 ? (
        <EmptyState icon={Trash} title="Nothing to restore" description={EXPLANATION} />
      ) : (
        <Text size="label" tone="muted">
          {EXPLANATION}
        </Text>
      )}
      {groups.map((group) => (
        <DeletedGroup key={group.entity} {...group} />
      ))}
    </Sheet>
  );
}
