import { useMutation } from "@tanstack/react-query";
import { APPLE_PROVIDER_ID, startSocialSignInRoute } from "@taptrail/protocol/routes/auth";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useServices } from "@/data/services";
import { useReturnHref } from "@/layout/return-href";
import { Divider } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { getErrorMessage } from "@/ui/error-message";
import { Column, Row } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { Text } from "@/ui/text";
import { AppleButton } from "./apple-button";
import { openProvider } from "./open-provider";
import { storeSocialAttempt } from "./social-attempt";
import { useSignIn } from "./use-sign-in";
import { useSignInOptions } from "./use-sign-in-options";

/** One button per provider that the server names. Renders nothing without any. */
export function ProviderButtons({ serverUrl }: { serverUrl: string }): ReactNode {
  const { backend } = useSignIn();
  const { secureStore } = useServices();
  const returnHref = useReturnHref();
  const { providers } = useSignInOptions(serverUrl);
  const start = useMutation({
    async mutationFn(provider: { id: string; label: string }) {
      const { authorizationUrl, attemptToken } = await backend.call(startSocialSignInRoute, {
        body: { providerId: provider.id, platform: Platform.OS === "web" ? "web" : "native" },
      });
      storeSocialAttempt(secureStore, { attemptToken, providerLabel: provider.label, returnHref });
      return openProvider(authorizationUrl);
    },
  });
  if (providers.length === 0) return null;

  const rule = (
    <Column fill>
      <Divider />
    </Column>
  );
  return (
    <>
      <Row gap={12}>
        {rule}
        <Text size="small" tone="muted">
          or
        </Text>
        {rule}
      </Row>
      {providers.map((provider) => {
        const ProviderButton = provider.id === APPLE_PROVIDER_ID ? AppleButton : Button;
        return (
          <ProviderButton
            key={provider.id}
            label={`Continue with ${provider.label}`}
            isPending={start.isPending && start.variables.id === provider.id}
            disabled={start.isPending}
            onPress={() => start.mutate(provider)}
          />
        );
      })}
      {start.data === "cancelled" && (
        <Notice message={`Sign-in with ${start.variables.label} was cancelled.`} />
      )}
      {start.error && <Notice tone="danger" message={getErrorMessage(start.error)} />}
    </>
  );
}
