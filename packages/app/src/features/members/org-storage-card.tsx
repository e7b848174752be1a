import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { formatBytes } from "@taptrail/core/text/format";
import {
  AUDIO_QUOTA_FRACTION,
  freeStorageRoute,
  getStorageRoute,
  type StorageUsage,
} from "@taptrail/protocol/routes/storage";
import type { ReactNode } from "react";
import { useBackend, useIsOnline } from "@/data/account";
import { useOrg } from "@/data/page-scope";
import { Card, CardBody, CardRow, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { confirmAction } from "@/ui/overlays/confirm";
import { showErrorToast, showToast } from "@/ui/overlays/toast";
import { Column } from "@/ui/stack";
import { LoadFailure, Notice, ProgressBar, Skeleton } from "@/ui/states";
import { Text } from "@/ui/text";

const LOW_SPACE_MESSAGE =
  "Storage is nearly full, so tests no longer record voice. Delete what you don't need and free up space, or ask whoever runs this server for more.";

function getStorageQueryKey(orgId: string): string[] {
  return ["storage", orgId];
}

function getUsedBytes({ imageBytes, audioBytes }: StorageUsage): number {
  return imageBytes + audioBytes;
}

function UsageMeter({ usage }: { usage: StorageUsage }): ReactNode {
  const usedBytes = getUsedBytes(usage);
  const fraction = Math.min(usedBytes / usage.quotaBytes, 1);
  // A refused clip leaves the usage just below the threshold.
  const isVoiceRefused = fraction > AUDIO_QUOTA_FRACTION - 0.001;
  return (
    <CardBody>
      <Column gap={2}>
        <Text isTabular>
          {formatBytes(usedBytes)} of {formatBytes(usage.quotaBytes)} used
        </Text>
        <Text size="small" tone="muted" isTabular>
          Screens {formatBytes(usage.imageBytes)} · Recordings {formatBytes(usage.audioBytes)}
        </Text>
      </Column>
      <ProgressBar label="Storage used" fraction={fraction} />
      {isVoiceRefused && <Notice tone="warning" message={LOW_SPACE_MESSAGE} />}
    </CardBody>
  );
}

function FreeSpaceRow({ usage }: { usage: StorageUsage }): ReactNode {
  const org = useOrg();
  const backend = useBackend();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const purge = useMutation({
    mutationFn: () => backend.call(freeStorageRoute, { params: { id: org.id } }),
    onSuccess(newUsage) {
      const freedBytes = Math.max(getUsedBytes(usage) - getUsedBytes(newUsage), 0);
      queryClient.setQueryData(getStorageQueryKey(org.id), newUsage);
      showToast(`Emptied Recently deleted, and freed ${formatBytes(freedBytes)}`);
    },
    onError: showErrorToast,
  });

  async function confirmPurge(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Free up space?",
      message: `Everything in Recently deleted, in all of ${org.name}, is erased now, along with images that nothing uses. Nobody can restore it.`,
      confirmLabel: "Erase",
      isDestructive: true,
    });
    if (isConfirmed) purge.mutate();
  }

  return (
    <CardRow
      title="Recently deleted"
      description={isOnline ? "It takes up space until it's erased." : "Needs a connection"}
      actions={
        <Button
          label="Free up space"
          disabled={!isOnline}
          isPending={purge.isPending}
          onPress={confirmPurge}
        />
      }
    />
  );
}

/** The org's use of its storage quota. For admins only. */
export function OrgStorageCard(): ReactNode {
  const { id } = useOrg();
  const backend = useBackend();
  const {
    data: usage,
    isLoading,
    refetch,
  } = useQuery({
    queryKey: getStorageQueryKey(id),
    queryFn: () => backend.call(getStorageRoute, { params: { id } }),
    refetchOnMount: "always",
    meta: { persist: true },
  });
  return (
    <LabeledGroup title="Storage">
      {usage && (
        <Card>
          <UsageMeter usage={usage} />
          <FreeSpaceRow usage={usage} />
        </Card>
      )}
      {isLoading && <Skeleton height={140} />}
      {!usage && !isLoading && <LoadFailure subject="the storage in use" onRetry={refetch} />}
    </LabeledGroup>
  );
}
