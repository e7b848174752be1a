import { formatCount, formatRelativeTime } from "@taptrail/core/text/format";
import type { Membership } from "@taptrail/protocol/accounts";
import type { ShareLink } from "@taptrail/protocol/routes/sharing";

export function getLinkName({ name }: ShareLink): string {
  return name ?? "Unnamed link";
}

export function isExpired(expiresAt: string | null, now: number): boolean {
  return expiresAt !== null && Date.parse(expiresAt) <= now;
}

export function describeExpiry(expiresAt: string, now: number): string {
  const date = new Date(expiresAt).toLocaleDateString("en-GB", { day: "numeric", month: "short" });
  return `${isExpired(expiresAt, now) ? "Expired" : "Expires"} on ${date}`;
}

/** "2 sections · Held at a version · Expires on 16 Jan". */
export function describeOptions(link: ShareLink, now: number): string {
  const parts = [
    link.sectionIds ? formatCount(link.sectionIds.length, "section") : "All screens",
    link.versionId ? "Held at a version" : "Always the latest",
    link.expiresAt && describeExpiry(link.expiresAt, now),
  ];
  return parts.filter(Boolean).join(" · ");
}

/** `members` is undefined until it has loaded. */
export function describeCreator(
  link: ShareLink,
  members: Membership[] | undefined,
  now: number,
): string {
  const hasLeft = members?.every(({ userId }) => userId !== link.creatorId);
  const suffix = hasLeft ? " (no longer a member)" : "";
  const creator = link.creatorName === null ? "a deleted account" : link.creatorName + suffix;
  return `Made by ${creator}, ${formatRelativeTime(link.createdAt, now)}`;
}
