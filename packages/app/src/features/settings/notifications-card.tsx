import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import {
  getNotificationSettingsRoute,
  setNotificationSettingsRoute,
} from "@taptrail/protocol/routes/comments";
import type { ReactNode } from "react";
import { useBackend } from "@/data/account";
import { Card, CardBody, CardRow, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { Switch } from "@/ui/controls/switch";
import { getErrorMessage } from "@/ui/error-message";
import { showErrorToast } from "@/ui/overlays/toast";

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
      <Card>
        {error && !data ? (
          <CardRow
            title="Couldn't load your notifications"
            description={getErrorMessage(error)}
            actions={<Button label="Retry" onPress={refetch} />}
          />
        ) : (
          <CardBody>
            <Switch
              label="Comment emails"
              hint="For links that you made and threads that you wrote in."
              value={data?.commentMail ?? false}
              disabled={!data || update.isPending}
              onChange={update.mutate}
            />
          </CardBody>
        )}
      </Card>
    </LabeledGroup>
  );
}
