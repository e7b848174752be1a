import { buildDeleteEdits, buildKeepEdits } from "@taptrail/core/editor/hotspot-edits";
import { describeScreenChange, getHotspotLabel } from "@taptrail/core/versions/describe";
import { listHotspotChanges, type HotspotChange } from "@taptrail/core/versions/hotspot-changes";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { paths } from "@/data/paths";
import { Card, CardBody, CardRow, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import type { ComparedScreenProps, Comparison } from "./comparison";

interface HotspotChangeProps {
  comparison: Comparison;
  change: HotspotChange;
}

function getHotspotTitle({ comparison, change }: HotspotChangeProps): string {
  const { view } = change.kind === "removed" ? comparison.before : comparison.after;
  return getHotspotLabel(view, change.hotspot);
}

/** A hotspot whose control was not found, with what an editor can do about it. */
export function FlaggedHotspot(props: HotspotChangeProps): ReactNode {
  const { editHotspots } = props.comparison;
  const { hotspot, description } = props.change;
  const isCompact = useIsCompact();
  return (
    <Column gap={12} style={styles.flagged}>
      <Column gap={2}>
        <Text numberOfLines={1}>{getHotspotTitle(props)}</Text>
        <Text size="small" tone="muted">
          {editHotspots ? `${description} Drag it to the right place, or:` : description}
        </Text>
      </Column>
      {editHotspots && (
        <Row>
          <Button
            label="Keep here"
            fill={isCompact}
            onPress={() => editHotspots(buildKeepEdits([hotspot]))}
          />
          <Button
            label="Edit"
            onPress={() =>
              router.push(paths.editor(hotspot.projectId, hotspot.screenId, hotspot.id))
            }
          />
          <Button
            label="Delete"
            onPress={() => editHotspots(buildDeleteEdits([hotspot]), "Deleted the hotspot")}
          />
        </Row>
      )}
    </Column>
  );
}

function ChangeRow(props: HotspotChangeProps): ReactNode {
  if (props.change.kind !== "not-found")
    return <CardRow title={getHotspotTitle(props)} description={props.change.description} />;
  return (
    <CardBody>
      <FlaggedHotspot {...props} />
    </CardBody>
  );
}

const GROUPS: { title: string; kinds: HotspotChange["kind"][] }[] = [
  { title: "To check", kinds: ["not-found"] },
  { title: "Followed", kinds: ["followed"] },
  { title: "Other hotspots", kinds: ["edited", "added", "removed"] },
];

interface ScreenChangesProps extends ComparedScreenProps {
  /** A hotspot that the page shows elsewhere. */
  omittedHotspotId?: string;
}

export function ScreenChanges({
  comparison,
  screen,
  omittedHotspotId,
}: ScreenChangesProps): ReactNode {
  const { row, after } = screen;
  const changes = listHotspotChanges(screen).filter(
    ({ hotspot }) => hotspot.id !== omittedHotspotId,
  );
  const groups = GROUPS.map(({ title, kinds }) => ({
    title,
    changes: changes.filter((change) => kinds.includes(change.kind)),
  })).filter((group) => group.changes.length > 0);
  const openEditor = (): void => router.push(paths.editor(row.projectId, row.id));
  return (
    <Column gap={16} style={styles.changes}>
      {groups.map((group) => (
        <LabeledGroup key={group.title} title={group.title}>
          <Card>
            {group.changes.map((change) => (
              <ChangeRow key={change.hotspot.id} comparison={comparison} change={change} />
            ))}
          </Card>
        </LabeledGroup>
      ))}
      <LabeledGroup title="Screen">
        <Card>
          <CardRow
            title={row.name}
            description={describeScreenChange(screen)}
            onPress={comparison.isCurrent && after ? openEditor : undefined}
          />
        </Card>
      </LabeledGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  flagged: { flexGrow: 1, flexShrink: 1 },
  changes: { padding: 16 },
});
