import type { QueuedComment } from "@taptrail/client/comments/comment-outbox";
import type { PendingOp } from "@taptrail/client/edits/pending-op";
import type { Tables } from "@taptrail/core/documents/document";
import { getNewProjectOrgId } from "@taptrail/core/edits/edit-scope";
import { hasPermission } from "@taptrail/protocol/roles";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useAccount, useClient } from "@/data/account";
import { useOrgs } from "@/data/use-orgs";
import { useUploadSummary } from "@/features/images/use-uploads";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { Button, IconButton } from "@/ui/controls/button";
import { CopyButton } from "@/ui/controls/copy-button";
import { SheetActions } from "@/ui/overlays/sheet";
import { describeEdits } from "./describe-edits";
import { useQueuedComments } from "./use-queued-comments";

interface Refusal {
  id: string;
  title: string;
  message: string | undefined;
  canRetry: boolean;
  /** Typed text that dismissing would lose. */
  text?: string;
  dismiss(): void;
}

function findOrgId({ scope, edits }: PendingOp, tables: Tables): string | undefined {
  if (scope.kind === "org") return scope.id;
  return tables.project.get(scope.id)?.orgId ?? getNewProjectOrgId(edits);
}

function useRefusals(): Refusal[] {
  const { opStore, views } = useClient();
  const { data: orgs = [] } = useOrgs();
  const refusedOps = useStore(opStore.state, (state) => state.refusedOps);
  const { refusals: refusedUploads } = useUploadSummary();
  const { commentOutbox } = useAccount();
  const { refusedItems: refusedComments } = useQueuedComments();
  const readOnlyOrgs = orgs.filter(({ role }) => !hasPermission(role, "content.write"));

  function describeRefusedOp(op: PendingOp): Refusal {
    const { tables } = views.getEditableView(op.scope);
    const orgId = findOrgId(op, tables);
    return {
      id: op.id,
      title: describeEdits(op.edits, tables),
      message: op.refusal,
      canRetry: !readOnlyOrgs.some((org) => org.id === orgId),
      dismiss: () => void opStore.deleteOp(op),
    };
  }

  function describeRefusedComment(item: QueuedComment): Refusal {
    const text = "text" in item.action ? item.action.text : undefined;
    return {
      id: item.key,
      title: text ? `Comment “${text}”` : "Change a comment",
      message: item.refusal,
      canRetry: false,
      text,
      dismiss: () => void commentOutbox.deleteItem(item),
    };
  }

  return [
    ...refusedOps.map(describeRefusedOp),
    ...refusedComments.map(describeRefusedComment),
    ...refusedUploads.map((refusal) => ({ ...refusal, title: "Upload image", canRetry: false })),
  ];
}

export function RefusedChanges(): ReactNode {
  const { retryRefusedOps } = useClient();
  const refusals = useRefusals();
  if (refusals.length === 0) return null;

  const retriableIds = refusals.filter(({ canRetry }) => canRetry).map(({ id }) => id);
  const bulkButtons = [
    { label: "Dismiss all", onPress: () => refusals.forEach((refusal) => refusal.dismiss()) },
    {
      label: "Try all again",
      disabled: retriableIds.length === 0,
      onPress: () => retryRefusedOps(retriableIds),
    },
  ];
  return (
    <>
      <LabeledGroup title="Refused changes">
        <Card>
          {refusals.map(({ id, title, message, canRetry, text, dismiss }) => (
            <CardRow
              key={id}
              title={title}
              description={message}
              actions={
                <>
                  {canRetry && (
                    <Button
                      variant="ghost"
                      tone="accent"
                      label="Try again"
                      onPress={() => retryRefusedOps([id])}
                    />
                  )}
                  {text !== undefined && <CopyButton variant="ghost" text={text} />}
                  <IconButton icon={X} label="Dismiss" tone="muted" onPress={dismiss} />
                </>
              }
            />
          ))}
        </Card>
      </LabeledGroup>
      {refusals.length > 1 && <SheetActions buttons={bulkButtons} />}
    </>
  );
}
