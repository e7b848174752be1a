import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { paths } from "@/data/paths";
import { useOrgs } from "@/data/use-orgs";
import { LoadingState } from "@/ui/states";

/** Opens the user's only org. Otherwise the picker follows, which also shows a load error. */
export function HomeRedirect(): ReactNode {
  const { data: orgs = [], isPending } = useOrgs();
  if (isPending) return <LoadingState />;
  const org = orgs.length === 1 ? orgs[0] : undefined;
  return <Redirect href={org ? paths.projects(org.id) : paths.orgPicker} />;
}
