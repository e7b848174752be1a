import { use, useEffect, type ReactNode } from "react";
import { AccountContext } from "@/data/account";
import { openDialog } from "@/ui/overlays/dialog-host";

function AccountDialog({ onClose, children }: { onClose(): void; children: ReactNode }): ReactNode {
  const isSignedIn = use(AccountContext) !== null;
  useEffect(() => {
    if (!isSignedIn) onClose();
  }, [isSignedIn, onClose]);
  return isSignedIn && children;
}

/** Opens a dialog that reads the account's data. It closes when the user is signed out. */
export function openAccountDialog(renderDialog: (close: () => void) => ReactNode): void {
  void openDialog<void>((close) => (
    <AccountDialog onClose={close}>{renderDialog(close)}</AccountDialog>
  ));
}
