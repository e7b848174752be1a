import { useMutation } from "@tanstack/react-query";
import { formatBytes } from "@taptrail/core/text/format";
import type { ReactNode } from "react";
import { useImageCacheUsage } from "@/features/images/use-image-cache";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { Spinner } from "@/ui/icon";
import { showErrorToast, showToast } from "@/ui/overlays/toast";
import { Text } from "@/ui/text";

export function StorageCard(): ReactNode {
  const { byteCount, clear } = useImageCacheUsage();
  const clearing = useMutation({
    mutationFn: clear,
    onSuccess: () => showToast("Cleared the cached images"),
    onError: showErrorToast,
  });
  return (
    <LabeledGroup title="Storage">
      <Card>
        <CardRow
          title="Cached images"
          description="For playing offline. Clearing keeps unsent work."
          detail={
            byteCount === undefined ? (
              <Spinner />
            ) : (
              <Text size="label" tone="muted" isTabular>
                {formatBytes(byteCount)}
              </Text>
            )
          }
          actions={
            <Button
              label="Clear"
              aria-label="Clear cached images"
              disabled={!byteCount}
              isPending={clearing.isPending}
              onPress={clearing.mutate}
            />
          }
        />
      </Card>
    </LabeledGroup>
  );
}
