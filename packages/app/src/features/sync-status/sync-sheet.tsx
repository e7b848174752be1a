import { getSendError } from "@taptrail/client/edits/op-store";
import { describeProtocolMismatch } from "@taptrail/client/transport/backend";
import { formatCount, joinWords } from "@taptrail/core/text/format";
import { reloadAppAsync } from "expo";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import {
  useAccount,
  useClient,
  useIsOnline,
  useMismatchedProtocol,
  useOfflineCause,
} from "@/data/account";
import { useUploadSummary } from "@/features/images/use-uploads";
import { openAccountDialog } from "@/layout/open-account-dialog";
import { Card, CardRow } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { getErrorMessage } from "@/ui/error-message";
import { Sheet } from "@/ui/overlays/sheet";
import { Notice } from "@/ui/states";
import { RefusedChanges } from "./refused-changes";
import { CAN_UPDATE_APP } from "./update-app";
import { useQueuedComments } from "./use-queued-comments";

export const STORAGE_FAILURE_MESSAGE =
  "This device couldn't store your latest changes. Keep Taptrail open until they are saved.";

/** Says why changes are not being sent, if they are not. */
function ConnectionNotice(): ReactNode {
  const offlineCause = useOfflineCause();
  const serverProtocol = useMismatchedProtocol();
  const sendError = useStore(useClient().opStore.state, getSendError);
  if (offlineCause)
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        message={`${offlineCause} Keep working: your changes are sent when the connection is back.`}
      />
    );
  if (serverProtocol !== null)
    return (
      <Notice
        tone="warning"
        message={`${describeProtocolMismatch(serverProtocol)} Your changes are kept on this device until then.`}
        action={
          CAN_UPDATE_APP && <Button variant="ghost" label="Reload" onPress={reloadAppAsync} />
        }
      />
    );
  return sendError ? <Notice tone="warning" message={getErrorMessage(sendError)} /> : null;
}

function QueueStatus(): ReactNode {
  const { client, commentOutbox } = useAccount();
  const comments = useQueuedComments();
  const isOnline = useIsOnline();
  const uploads = useUploadSummary();
  const { pendingOps, hasStorageFailure, unreadableCount } = useStore(client.opStore.state);
  const queuedParts = [
    pendingOps.length > 0 && formatCount(pendingOps.length, "edit"),
    uploads.pendingCount > 0 && formatCount(uploads.pendingCount, "image"),
    comments.pendingCount > 0 && formatCount(comments.pendingCount, "comment"),
  ].filter((part) => part !== false);
  const hasQueuedWork = queuedParts.length > 0;

  function retryNow(): void {
    client.reconnect();
    uploads.retry();
    commentOutbox.retryNow();
  }

  return (
    <>
      {hasStorageFailure && <Notice tone="danger" message={STORAGE_FAILURE_MESSAGE} />}
      <ConnectionNotice />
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
            hasQueuedWork ? `${joinWords(queuedParts)} to send` : "Nothing is waiting to be sent"
          }
          actions={(hasQueuedWork || !isOnline) && <Button label="Retry" onPress={retryNow} />}
        />
      </Card>
    </>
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
