import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { User } from "@taptrail/protocol/accounts";
import { getMeRoute } from "@taptrail/protocol/routes/me";
import { useEffect } from "react";
import { useAccount } from "@/data/account";
import { useAuthStore } from "@/data/auth-store";

const PROFILE_QUERY_KEY = ["profile"];

/** The user as the server has them now. Also refreshes the copy in the stored credentials. */
export function useProfile(): { user: User; setUser(user: User): void } {
  const { client, token, user: storedUser } = useAccount();
  const authStore = useAuthStore();
  const queryClient = useQueryClient();
  const { data: user } = useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => client.backend.call(getMeRoute, {}),
  });
  useEffect(() => {
    if (user && authStore.getState().credentials?.token === token)
      authStore.setState({ credentials: { token, user } });
  }, [authStore, token, user]);
  return {
    user: user ?? storedUser,
    setUser: (updatedUser) => void queryClient.setQueryData(PROFILE_QUERY_KEY, updatedUser),
  };
}
