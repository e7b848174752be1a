import { useQueryClient } from "@tanstack/react-query";
import { ORGS_QUERY_KEY } from "@taptrail/client/orgs-query";
import { router } from "expo-router";
import { paths } from "@/data/paths";
import { INVITATIONS_QUERY_KEY } from "./use-invitations";

/** Opens an org that the user has just created or joined, once the org list contains it. */
export function useOpenNewOrg(): (orgId: string) => Promise<void> {
  const queryClient = useQueryClient();
  return async (orgId) => {
    await Promise.all(
      [ORGS_QUERY_KEY, INVITATIONS_QUERY_KEY].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
    router.replace(paths.projects(orgId));
  };
}
