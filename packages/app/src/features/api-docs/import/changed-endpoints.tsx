import { diffEndpoints, formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import { findLiveRow } from "@taptrail/core/documents/document";
import { formatCount } from "@taptrail/core/text/format";
import type { Edit } from "@taptrail/protocol/edits";
import type { ImportSummary } from "@taptrail/protocol/routes/api-docs";
import CircleCheck from "lucide-react-native/icons/circle-check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useProject } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { Card, CardBody } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { Notice } from "@/ui/states";
import { Text } from "@/ui/text";
import { ExpandableList } from "./expandable-list";

const FIELD_LABELS: Record<string, string> = { bodyExample: "body", responseExample: "response" };

/** Offers to update the endpoints that an imported file describes differently, as one undo step. */
export function ChangedEndpoints({ changed }: Pick<ImportSummary, "changed">): ReactNode {
  const endpointTable = useProject((view) => view.tables.endpoint);
  const applyEdits = useApplyEdits();
  const pendingUpdates = changed.flatMap(({ id, patch }) => {
    const endpoint = findLiveRow(endpointTable, id);
    const fields = endpoint ? Object.keys(diffEndpoints(endpoint, { ...endpoint, ...patch })) : [];
    if (!endpoint || fields.length === 0) return [];
    const edit: Edit = { op: "update", entity: "endpoint", id, payload: patch };
    return {
      edit,
      line: `${formatEndpoint(endpoint)} (${fields.map((field) => FIELD_LABELS[field] ?? field).join(", ")})`,
    };
  });
  if (pendingUpdates.length === 0)
    return (
      <Notice
        tone="success"
        icon={CircleCheck}
        message="The changed endpoints now match the file."
      />
    );

  const countText = formatCount(pendingUpdates.length, "endpoint");
  return (
    <Card>
      <ExpandableList
        title={`${countText} changed in this file`}
        lines={pendingUpdates.map(({ line }) => line)}
      />
      <CardBody>
        <Text size="label" tone="muted">
          Updating replaces these fields with the file's, and keeps every pin.
        </Text>
        <Button
          icon={RefreshCw}
          label={`Update ${countText}`}
          onPress={() =>
            applyEdits(
              pendingUpdates.map(({ edit }) => edit),
              { undoMessage: `Updated ${countText}` },
            )
          }
        />
      </CardBody>
    </Card>
  );
}
