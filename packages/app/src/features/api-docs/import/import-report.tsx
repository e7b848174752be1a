import { formatCount } from "@taptrail/core/text/format";
import type { ImportSummary, SkippedOperation } from "@taptrail/protocol/routes/api-docs";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Globe from "lucide-react-native/icons/globe";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { Card, CardRow } from "@/ui/card";
import { Icon } from "@/ui/icon";
import { Notice } from "@/ui/states";
import { ExpandableList } from "./expandable-list";
import { StatusLine } from "./status-line";
import { UpdateReview } from "./update-review";

const SKIP_REASONS: Record<SkippedOperation["reason"], string> = {
  exists: "already in this project",
  repeated: "repeated in the file",
  method: "with a method other than GET, POST, PUT, PATCH or DELETE",
  "no-url": "with no URL",
  "path-length": "with a path that is too long",
};

const ENVIRONMENT_OUTCOMES = {
  created: "New environment. Values that look like secrets are left empty.",
  extended: "New variables added",
  kept: "Already here",
};

function getHeadline({ imported, skipped, environments }: ImportSummary): string {
  if (imported > 0) return `Imported ${formatCount(imported, "endpoint")}`;
  if (skipped.length > 0) return "No new endpoints";
  if (environments.length === 0) return "This file has no endpoints";
  return environments.some(({ outcome }) => outcome !== "kept")
    ? "Imported an environment"
    : "No new variables";
}

function describeSkipped({ duplicates, unsupported }: ImportSummary): string | undefined {
  const counts = [
    duplicates > 0 && formatCount(duplicates, "duplicate"),
    unsupported > 0 && formatCount(unsupported, "unsupported request"),
  ].filter(Boolean);
  return counts.length > 0 ? `Skipped ${counts.join(" and ")}` : undefined;
}

export function ImportReport({ summary }: { summary: ImportSummary }): ReactNode {
  const { imported, skipped, updates, missing, environments, warnings } = summary;
  const hasAdded = imported > 0 || environments.some(({ outcome }) => outcome !== "kept");
  return (
    <>
      <StatusLine
        icon={
          <Icon
            icon={hasAdded ? CircleCheck : Info}
            tone={hasAdded ? "success" : "muted"}
            size={20}
          />
        }
        title={getHeadline(summary)}
        description={describeSkipped(summary)}
      />
      <UpdateReview updates={updates} />
      {missing.length > 0 && (
        <Card>
          <ExpandableList
            title={`${formatCount(missing.length, "endpoint")} no longer in the file, and kept here`}
            lines={missing.map(({ label }) => label)}
          />
        </Card>
      )}
      {skipped.length > 0 && (
        <Card>
          {Object.entries(SKIP_REASONS).map(([reason, text]) => {
            const lines = skipped
              .filter((operation) => operation.reason === reason)
              .map(({ label }) => label);
            return (
              lines.length > 0 && (
                <ExpandableList
                  key={reason}
                  title={`${lines.length.toLocaleString("en")} ${text}`}
                  lines={lines}
                />
              )
            );
          })}
        </Card>
      )}
      {environments.length > 0 && (
        <Card>
          {environments.map(({ name, outcome }, index) => (
            <CardRow
              key={index}
              icon={Globe}
              title={name}
              description={ENVIRONMENT_OUTCOMES[outcome]}
            />
          ))}
        </Card>
      )}
      {warnings.length > 0 && <Notice tone="warning" message={warnings.join("\n")} />}
    </>
  );
}
