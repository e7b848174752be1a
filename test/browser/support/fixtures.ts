import { test as base, expect, type BrowserContext, type Locator } from "@playwright/test";
import { createAdmin, type TestMember, type TestUser } from "../../support/accounts";
import { processImageOnce } from "../../support/process-image-once";
import { startTestServer, type TestServer } from "../../support/test-server";

/** Stores the user's token once, so that a later sign-out or 401 is not undone by a reload. */
export async function signIn(context: BrowserContext, { serverUrl, token, user }: TestUser) {
  await context.addInitScript(
    (auth) => {
      if (location.origin !== auth.serverUrl || document.cookie.includes("test-signed-in")) return;
      document.cookie = "test-signed-in=1; path=/";
      localStorage.setItem("taptrail.auth", JSON.stringify(auth));
    },
    { serverUrl, credentials: { token, user } },
  );
}

interface Fixtures {
  /** The admin of a new org, signed in on `page`. */
  admin: TestMember;
  /** Taps in the touch project and clicks in the mouse project. */
  press(locator: Locator): Promise<void>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer({ processImage: processImageOnce });
      await use(server);
      await server.close();
    },
    { scope: "worker", timeout: 120_000 },
  ],
  async admin({ server, context }, use) {
    const admin = await createAdmin(server);
    await signIn(context, admin);
    await use(admin);
  },
  async press({ hasTouch }, use) {
    await use((locator) => (hasTouch ? locator.tap() : locator.click()));
  },
  async page({ page }, use) {
    const uncaughtErrors: string[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error.stack ?? error.message));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
