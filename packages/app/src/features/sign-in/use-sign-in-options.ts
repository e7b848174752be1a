import { useQuery } from "@tanstack/react-query";
import { listProvidersRoute } from "@taptrail/protocol/routes/auth";
import { useSignIn } from "./use-sign-in";

interface SignInOptions {
  providers: { id: string; label: string }[];
  /** Undefined until the server has answered. */
  isSignUpOpen: boolean | undefined;
}

export function useSignInOptions(serverUrl: string): SignInOptions {
  const { backend } = useSignIn();
  const { data } = useQuery({
    queryKey: ["sign-in-options", serverUrl],
    queryFn: () => backend.call(listProvidersRoute, {}),
    retry: true,
  });
  return { providers: data?.items ?? [], isSignUpOpen: data?.isSignUpOpen };
}
