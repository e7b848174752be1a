import { isUserChange } from "@taptrail/client/comments/comment-outbox";
import { DRAFT_KEY_PREFIX } from "@taptrail/client/drafts/draft-store";
import { formatCount } from "@taptrail/core/text/format";
import { useAccount } from "@/data/account";
import type { Account } from "@/data/open-account";
import { useSignOutDevice } from "@/data/sign-out";
import { confirmAction } from "@/ui/overlays/confirm";

/** Asks when the device holds unsent work of `account`, and otherwise resolves with true. */
export async function confirmSignOut({
  client,
  uploads,
  commentOutbox,
}: Account): Promise<boolean> {
  // Unreadable storage must not prevent signing out.
  const drafts = await client.storage.list(DRAFT_KEY_PREFIX).catch(() => []);
  const { unreadableCount } = client.opStore.state.getState();
  const commentCount = commentOutbox.items.getState().filter(isUserChange).length;
  const editCount =
    client.opStore.listOps().length + unreadableCount + drafts.length + commentCount;
  const imageCount = [...uploads.state.getState().values()].filter(
    ({ refusal }) => !refusal,
  ).length;
  if (editCount + imageCount === 0) return true;

  const unsentWork = [
    editCount > 0 && formatCount(editCount, "change"),
    imageCount > 0 && formatCount(imageCount, "image"),
  ];
  return confirmAction({
    title: "Sign out and lose unsent work?",
    message: `This device has ${unsentWork.filter(Boolean).join(" and ")} that the server hasn't received. Stay signed in to keep your work.`,
    confirmLabel: "Sign out",
    cancelLabel: "Stay signed in",
    isDestructive: true,
  });
}

export function useSignOut(): () => Promise<void> {
  const account = useAccount();
  const signOutDevice = useSignOutDevice();
  return async () => {
    if (await confirmSignOut(account)) signOutDevice({ keepsUnsentWork: false });
  };
}
