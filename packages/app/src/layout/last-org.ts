import { preferenceStore } from "@/platform/preference-store";

const LAST_ORG_KEY = "taptrail.last-org";

export function readLastOrgId(): string | null {
  return preferenceStore.getItem(LAST_ORG_KEY);
}

export function writeLastOrgId(orgId: string): void {
  if (orgId !== readLastOrgId()) preferenceStore.setItem(LAST_ORG_KEY, orgId);
}

export function clearLastOrgId(): void {
  preferenceStore.removeItem(LAST_ORG_KEY);
}
