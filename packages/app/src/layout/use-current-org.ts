import type { Org } from "@taptrail/protocol/accounts";
import { useIsFocused } from "expo-router";
import { use, useEffect, useState } from "react";
import { OrgContext } from "@/data/page-scope";
import { useOrgs } from "@/data/use-orgs";
import { readLastOrgId, writeLastOrgId } from "./last-org";

/** The page's org. A page outside any org, such as Settings, gets the one that was open last. */
export function useCurrentOrg(): Org | undefined {
  const pageOrg = use(OrgContext);
  const { data: orgs = [] } = useOrgs();
  const [lastOrgId] = useState(readLastOrgId);
  const focusedOrgId = useIsFocused() ? pageOrg?.id : undefined;
  useEffect(() => {
    if (focusedOrgId) writeLastOrgId(focusedOrgId);
  }, [focusedOrgId]);
  return pageOrg ?? orgs.find((org) => org.id === lastOrgId) ?? orgs[0];
}
