import { formatCount } from "@taptrail/core/text/format";
import { signOutRoute } from "@taptrail/protocol/routes/auth";
import { useAccount } from "@/data/account";
import { useAuthStore } from "@/data/auth-store";
import { useServices } from "@/data/services";
import { useUploadSummary } from "@/features/images/use-uploads";
import { confirmAction } from "@/ui/overlays/confirm";
import { showErrorToast } from "@/ui/overlays/toast";

/** Deletes everything that this device stores for the account, and leads to Sign in. */
export function useWipeDevice(): () => Promise<void> {
  const account = useAccount();
  const authStore = useAuthStore();
  return async () => {
    await account
      .wipe()
      .catch(() => showErrorToast("Some saved data couldn't be removed from this device"));
    authStore.setState({ credentials: null });
  };
}

function confirmDiscard(editCount: number, imageCount: number): Promise<boolean> {
  const unsentWork = [
    editCount > 0 && formatCount(editCount, "change"),
    imageCount > 0 && formatCount(imageCount, "image"),
  ];
  return confirmAction({
    title: "Sign out and lose unsent work?",
    message: `This device has ${unsentWork.filter(Boolean).join(" and ")} that the server hasn't received. Stay signed in and reconnect to keep your work.`,
    confirmLabel: "Sign out",
    cancelLabel: "Stay signed in",
    isDestructive: true,
  });
}

/** Asks first when the device holds unsent work. Works offline. */
export function useSignOut(): () => Promise<void> {
  const { client, serverUrl, token } = useAccount();
  const { createBackend } = useServices();
  const uploads = useUploadSummary();
  const wipeDevice = useWipeDevice();
  return async () => {
    const { pendingOps, unreadableCount } = client.opStore.state.getState();
    const editCount = pendingOps.length + unreadableCount;
    const imageCount = uploads.pendingCount;
    if (editCount + imageCount > 0 && !(await confirmDiscard(editCount, imageCount))) return;

    await wipeDevice();
    await createBackend({ serverUrl, token })
      .call(signOutRoute, {})
      // Offline, the token is gone from the device and stays in the list of signed-in devices.
      .catch(() => {});
  };
}
