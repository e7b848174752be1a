import { useEffect } from "react";
import { useClient } from "@/data/account";
import { dismissOverlays } from "@/ui/overlays/dialog-host";

/** Dialogs outlast their page, so they are dismissed when the org `orgId` removes or demotes the user. */
export function useDismissOnAccessLoss(orgId: string | undefined): void {
  const { accessReduced } = useClient();
  useEffect(
    () =>
      accessReduced.subscribe((reducedOrgId) => {
        if (reducedOrgId === orgId) dismissOverlays();
      }),
    [accessReduced, orgId],
  );
}
