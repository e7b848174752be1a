import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import {
  getNotificationSettingsRoute,
  setNotificationSettingsRoute,
} from "@taptrail/protocol/routes/comments";
import type { ReactNode } from "react";
import { useBackend } from "@/data/account";
import { Card, CardBody, LabeledGroup } from "@/ui/card";
import { Switch } from "@/ui/controls/switch";
import { showErrorToast } from "@/ui/overlays/toast";
import { LoadFailure, Skeleton } from "@/ui/states";

const QUERY_KEY = ["notification-settings"];

export function NotificationsCard(): ReactNode {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const { data, error, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => backend.call(getNotificationSettingsRoute, {}),
    staleTime: 0,
  });
  const update = useMutation({
    mutationFn: (commentMail: boolean) =>
      backend.call(setNotificationSettingsRoute, { body: { commentMail } }),
    onSuccess: (settings) => queryClient.setQueryData(QUERY_KEY, settings),
    onError: showErrorToast,
  });
  return (
    <LabeledGroup title="Notifications">
      {!data &&
        (error ? (
          <LoadFailure subject="your notifications" onRetry={refetch} />
        ) : (
          <Skeleton height={72} />
        ))}
      {data && (
        <Card>
          <CardBody>
            <Switch
              label="Comment emails"
              hint="For links that you made and threads that you wrote in."
              value={data.commentMail}
              disabled={update.isPending}
              onChange={update.mutate}
            />
          </CardBody>
        </Card>
      )}
    </LabeledGroup>
  );
}
