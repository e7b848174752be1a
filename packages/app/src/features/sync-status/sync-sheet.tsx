import { formatCount } from "@taptrail/core/text/format";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useClient, useIsOnline } from "@/data/account";
import { useUploadSummary } from "@/features/images/use-uploads";
import { openAccountDialog } from "@/layout/open-account-dialog";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { Button, IconButton } from "@/ui/controls/button";
import { Sheet } from "@/ui/overlays/sheet";
import { Notice } from "@/ui/states";
import { describeEdits } from "./describe-edits";

export const STORAGE_FAILURE_MESSAGE =
  "This device couldn't store your latest changes. Keep Taptrail open until they are saved.";

function QueueStatus(): ReactNode {
  const client = useClient();
  const isOnline = useIsOnline();
  const uploads = useUploadSummary();
  const { pendingOps, hasStorageFailure, unreadableCount } = useStore(client.opStore.state);
  const queuedParts = [
    pendingOps.length > 0 && formatCount(pendingOps.length, "edit"),
    uploads.pendingCount > 0 && formatCount(uploads.pendingCount, "image"),
  ].filter(Boolean);
  const hasQueuedWork = queuedParts.length > 0;

  function retryNow(): void {
    client.reconnect();
    uploads.retry();
  }

  return (
    <>
      {hasStorageFailure && <Notice tone="danger" message={STORAGE_FAILURE_MESSAGE} />}
      {!isOnline && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message="You're offline. Keep working: your changes are sent when the connection is back."
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={`This version of Taptrail can't read ${formatCount(unreadableCount, "stored change")}. Update the app to send everything.`}
        />
      )}
      <Card>
        <CardRow
          icon={hasQueuedWork ? CloudUpload : CloudCheck}
          title={
            hasQueuedWork ? `${queuedParts.join(" and ")} to send` : "Nothing is waiting to be sent"
          }
          actions={(hasQueuedWork || !isOnline) && <Button label="Retry" onPress={retryNow} />}
        />
      </Card>
    </>
  );
}

function RefusedChanges(): ReactNode {
  const { opStore, views } = useClient();
  const refusedOps = useStore(opStore.state, (state) => state.refusedOps);
  const refusals = [
    ...refusedOps.map((op) => ({
      id: op.id,
      title: describeEdits(op.edits, views.getEditableView(op.scope).tables),
      message: op.refusal,
      dismiss: () => void opStore.deleteOp(op),
    })),
    ...useUploadSummary().refusals.map((refusal) => ({ ...refusal, title: "Upload image" })),
  ];
  if (refusals.length === 0) return null;
  const dismissAll = (): void => refusals.forEach((refusal) => refusal.dismiss());
  return (
    <LabeledGroup
      title="Refused changes"
      action={
        refusals.length > 1 && (
          <Button variant="ghost" tone="accent" label="Dismiss all" onPress={dismissAll} />
        )
      }
    >
      <Card>
        {refusals.map(({ id, title, message, dismiss }) => (
          <CardRow
            key={id}
            title={title}
            description={message}
            actions={<IconButton icon={X} label="Dismiss" tone="muted" onPress={dismiss} />}
          />
        ))}
      </Card>
    </LabeledGroup>
  );
}

export function openSyncSheet(): void {
  openAccountDialog((close) => (
    <Sheet title="Your changes" onClose={close}>
      <QueueStatus />
      <RefusedChanges />
    </Sheet>
  ));
}
