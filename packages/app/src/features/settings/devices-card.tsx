import { useMutation, useQuery } from "@tanstack/react-query";
import { formatRelativeTime } from "@taptrail/core/text/format";
import type { Device } from "@taptrail/protocol/accounts";
import { listDevicesRoute, signOutDeviceRoute } from "@taptrail/protocol/routes/me";
import type { ReactNode } from "react";
import { useBackend } from "@/data/account";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { showErrorToast, showToast } from "@/ui/overlays/toast";
import { LoadFailure } from "@/ui/states";
import { useNow } from "@/ui/use-now";
import { useSignOut } from "./use-sign-out";

function OtherDeviceRow({
  device,
  onChanged,
}: {
  device: Device;
  onChanged(): Promise<unknown>;
}): ReactNode {
  const backend = useBackend();
  const now = useNow();
  const signOut = useMutation({
    mutationFn: () => backend.call(signOutDeviceRoute, { params: { id: device.id } }),
    onSuccess: () => showToast(`Signed out ${device.name}`),
    onError: showErrorToast,
    onSettled: () => onChanged(),
  });
  return (
    <CardRow
      title={device.name}
      description={`Last active ${formatRelativeTime(device.lastUsedAt, now)}`}
      actions={
        <Button
          label="Sign out"
          aria-label={`Sign out ${device.name}`}
          isPending={signOut.isPending}
          onPress={signOut.mutate}
        />
      }
    />
  );
}

export function DevicesCard(): ReactNode {
  const backend = useBackend();
  const signOut = useSignOut();
  const {
    data: devices = [],
    error,
    refetch,
  } = useQuery({
    queryKey: ["devices"],
    queryFn: async () => (await backend.call(listDevicesRoute, {})).items,
    staleTime: 0,
  });
  return (
    <LabeledGroup title="Signed-in devices">
      <Card>
        <CardRow
          title="This device"
          description={devices.find((device) => device.isCurrent)?.name ?? "Signed in"}
          actions={<Button label="Sign out" onPress={signOut} />}
        />
        {devices
          .filter((device) => !device.isCurrent)
          .map((device) => (
            <OtherDeviceRow key={device.id} device={device} onChanged={refetch} />
          ))}
      </Card>
      {error && <LoadFailure subject="your other devices" onRetry={refetch} />}
    </LabeledGroup>
  );
}
