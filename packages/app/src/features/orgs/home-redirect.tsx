import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { paths } from "@/data/paths";
import { useOrgs } from "@/data/use-orgs";
import { readLastOrgId } from "@/layout/last-org";
import { LoadingState } from "@/ui/states";

/** Opens the user's only or last org, or else the picker, which also shows a load error. */
export function HomeRedirect(): ReactNode {
  const { data: orgs = [], isPending } = useOrgs();
  if (isPending) return <LoadingState />;
  const lastOrgId = readLastOrgId();
  const org = orgs.length === 1 ? orgs[0] : orgs.find(({ id }) => id === lastOrgId);
  return <Redirect href={org ? paths.projects(org.id) : paths.orgPicker} />;
}
