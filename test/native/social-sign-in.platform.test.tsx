import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { PROVIDER_RESPONSE } from "../in-memory/account-routes";
import { createFixture, pressButton, readStoredAuth } from "./support/accounts";
import { renderApp } from "./support/render-app";

test("a provider's redirect signs in", async () => {
  const { server, member } = createFixture();
  const returnPath = `/sign-in/social?providerResponse=${PROVIDER_RESPONSE}`;
  openAuthSessionAsync.mockImplementation(async () => {
    // Android also hands the redirect to the router, as a deep link.
    if (Platform.OS === "android") router.navigate(returnPath);
    return { type: "success", url: `taptrail:/${returnPath}` };
  });
  await renderApp(server);

  await pressButton("Continue with SSO");

  await screen.findByText("No projects yet");
  expect([readStoredAuth().credentials.token, router.canGoBack()]).toEqual([member.token, false]);
});

test("closing the provider's sheet shows a message", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
  await renderApp(createFixture().server);

  await pressButton("Continue with SSO");

  expect(await screen.findByText("Sign-in with SSO was cancelled.")).toBeOnTheScreen();
});
