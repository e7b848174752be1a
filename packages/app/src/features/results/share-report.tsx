import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { Test } from "@taptrail/protocol/entities/test";
import { getResultsQueryKey } from "@taptrail/protocol/results";
import {
  getReportLinkRoute,
  revokeReportRoute,
  shareReportRoute,
} from "@taptrail/protocol/routes/findings";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Link2Off from "lucide-react-native/icons/link-2-off";
import { useState, type ReactNode } from "react";
import { useBackend, useIsOnline } from "@/data/account";
import { LinkCard } from "@/features/share/link-card";
import { Button, type ButtonProps } from "@/ui/controls/button";
import { getErrorMessage } from "@/ui/error-message";
import { confirmAction } from "@/ui/overlays/confirm";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { ErrorState, Notice, Skeleton } from "@/ui/states";
import { Text } from "@/ui/text";

function ReportLinkPanel({ test }: { test: Test }): ReactNode {
  const params = { id: test.id };
  const queryKey = [...getResultsQueryKey(test.projectId), test.id, "report"];
  const backend = useBackend();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const link = useQuery({
    queryKey,
    queryFn: () => backend.call(getReportLinkRoute, { params }),
    gcTime: 0,
  });
  const sharing = useMutation({
    async mutationFn(isShared: boolean) {
      if (isShared) return backend.call(shareReportRoute, { params });
      await backend.call(revokeReportRoute, { params });
      return { url: null };
    },
    onSuccess: (data) => queryClient.setQueryData(queryKey, data),
  });

  async function revokeLink(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Revoke the report link?",
      message: "It stops working for everyone. Sharing again makes a different link.",
      confirmLabel: "Revoke",
      isDestructive: true,
    });
    if (isConfirmed) sharing.mutate(false);
  }

  if (!link.data)
    return link.error ? (
      <ErrorState error={link.error} onRetry={link.refetch} />
    ) : (
      <Skeleton height={140} />
    );
  const { url } = link.data;
  const buttonState = { isPending: sharing.isPending, disabled: !isOnline };
  return (
    <>
      <Text tone="muted">
        Anyone with the link can read and print the summary, the change since the previous round,
        the heatmaps, and the notes and quotes that you added to the report. It stays up to date,
        and holds no voice, participant names or tester link.
      </Text>
      {url && <LinkCard url={url} title={test.title} />}
      {!isOnline && (
        <Notice icon={CloudOff} message="Creating or revoking the link needs a connection." />
      )}
      {sharing.error && <Notice tone="danger" message={getErrorMessage(sharing.error)} />}
      {!url && sharing.isSuccess && <Notice icon={Link2Off} message="The link no longer works." />}
      <SheetActions
        buttons={[
          url
            ? { ...buttonState, label: "Revoke link", tone: "danger", onPress: revokeLink }
            : {
                ...buttonState,
                label: "Create link",
                variant: "primary",
                onPress: () => sharing.mutate(true),
              },
        ]}
      />
    </>
  );
}

export function ShareReportButton({
  test,
  ...props
}: { test: Test } & Pick<ButtonProps, "variant" | "fill">): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button {...props} label="Share report" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Share report" width={540} onClose={() => setIsOpen(false)}>
          <ReportLinkPanel test={test} />
        </Sheet>
      )}
    </>
  );
}
