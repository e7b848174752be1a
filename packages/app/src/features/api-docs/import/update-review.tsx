import { listRowUpdates, type RowUpdate } from "@taptrail/core/api-docs/update/row-updates";
import type { OfferedChange } from "@taptrail/core/api-docs/update/three-way";
import { formatCount } from "@taptrail/core/text/format";
import type { ImportSummary } from "@taptrail/protocol/routes/api-docs";
import CircleCheck from "lucide-react-native/icons/circle-check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useProject } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { Card, CardBody } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { Column, Row } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { Text } from "@/ui/text";
import { ChangeRow } from "./change-row";

const PAGE_SIZE = 20;

/** "2 endpoints and 1 environment". */
function formatRowCounts(updates: readonly RowUpdate[]): string {
  return ["endpoint", "environment"]
    .map((entity) => ({
      entity,
      count: updates.filter((update) => update.entity === entity).length,
    }))
    .flatMap(({ entity, count }) => (count > 0 ? formatCount(count, entity) : []))
    .join(" and ");
}

function formatButtonLabel(takenUpdates: readonly RowUpdate[]): string {
  const entityCount = new Set(takenUpdates.map(({ entity }) => entity)).size;
  if (entityCount === 0) return "Keep everything as it is";
  // Two counts do not fit a phone's button.
  return entityCount === 1 ? `Update ${formatRowCounts(takenUpdates)}` : "Update";
}

function getChangeKey({ id }: RowUpdate, { partIds }: OfferedChange): string {
  return [id, ...partIds].join("\n");
}

export type UpdateOffers = ImportSummary["updates"];

/** The `offers` that have been neither taken nor left. */
export function usePendingUpdates(offers: UpdateOffers): RowUpdate[] {
  const endpoint = useProject((view) => view.tables.endpoint);
  const environment = useProject((view) => view.tables.environment);
  return useMemo(
    () => listRowUpdates({ endpoint, environment }, offers),
    [endpoint, environment, offers],
  );
}

/** Lists what an imported file has changed. Each change can be taken or left, as one undo step. */
export function UpdateReview({ updates: offers }: Pick<ImportSummary, "updates">): ReactNode {
  const applyEdits = useApplyEdits();
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const [takesConflicts, setTakesConflicts] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [outcome, setOutcome] = useState<string | null>(null);
  const updates = usePendingUpdates(offers);
  if (updates.length === 0)
    return outcome && <Notice tone="success" icon={CircleCheck} message={outcome} />;

  const isTaken = (update: RowUpdate, change: OfferedChange): boolean =>
    choices[getChangeKey(update, change)] ?? (takesConflicts || !change.isConflict);
  const listTakenChanges = (update: RowUpdate): OfferedChange[] =>
    update.changes.filter((change) => isTaken(update, change));
  const takenUpdates = updates.filter((update) => listTakenChanges(update).length > 0);
  const leftCount =
    updates.flatMap(({ changes }) => changes).length - updates.flatMap(listTakenChanges).length;
  const takenRowsText = formatRowCounts(takenUpdates);

  function applyChoices(): void {
    const edits = updates.map((update) => update.buildEdit(listTakenChanges(update)));
    const sentences = [
      takenRowsText && `Updated ${takenRowsText}`,
      leftCount > 0 ? `Left out ${formatCount(leftCount, "change")}` : "",
    ].filter(Boolean);
    if (applyEdits(edits, { undoMessage: sentences[0] })) setOutcome(`${sentences.join(". ")}.`);
  }

  function selectAll(): void {
    setChoices({});
    setTakesConflicts(true);
  }

  return (
    <Card>
      <CardBody>
        <Column gap={2}>
          <Text font="medium">{`${formatRowCounts(updates)} changed in this file`}</Text>
          <Text size="label" tone="muted">
            Ticked changes are taken from the file. Everything else stays, pins included.
          </Text>
        </Column>
        <Row style={styles.actions}>
          <Button
            variant="primary"
            icon={RefreshCw}
            label={formatButtonLabel(takenUpdates)}
            onPress={applyChoices}
            style={styles.updateButton}
          />
          {leftCount > 0 && (
            <Button variant="ghost" tone="accent" label="Tick all" onPress={selectAll} />
          )}
        </Row>
      </CardBody>
      {updates.slice(0, visibleCount).map((update, index) => (
        <Column key={index} gap={0} style={styles.update}>
          <Text
            size="small"
            font={update.entity === "endpoint" ? "mono" : "medium"}
            style={styles.title}
          >
            {update.entity === "endpoint" ? update.title : `${update.title} environment`}
          </Text>
          {update.changes.map((change) => {
            const key = getChangeKey(update, change);
            return (
              <ChangeRow
                key={key}
                title={update.title}
                change={change}
                isTaken={isTaken(update, change)}
                onToggle={() => setChoices({ ...choices, [key]: !isTaken(update, change) })}
              />
            );
          })}
        </Column>
      ))}
      {updates.length > visibleCount && (
        <Button
          variant="ghost"
          tone="accent"
          label="Show more"
          onPress={() => setVisibleCount(2 * visibleCount)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: "wrap" },
  updateButton: { maxWidth: "100%" },
  update: { paddingTop: 10, paddingBottom: 4 },
  title: { paddingHorizontal: 16 },
});
