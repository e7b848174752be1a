import { startIdentityProvider } from "../../dev/identity-provider";
import { createAdmin, sendRequest } from "../support/accounts";
import {
  generateEmail,
  getWrongCode,
  listMails,
  readLatestCode,
  readLatestLink,
} from "../support/mail";
import { startTestServer, type TestServer } from "../support/test-server";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

async function requestCode(page, email) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.keyboard.press("Enter");
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
}

const enterCode = (page, code) => page.getByRole("textbox", { name: "8-digit code" }).fill(code);

test("a new user signs in by code and creates an org @touch @journey", async ({
  page,
  server,
  press,
}) => {
  const email = generateEmail();
  await page.goto(server.url);
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await requestCode(page, email);
  await enterCode(page, readLatestCode(server, email));
  await page.getByRole("textbox", { name: "Organisation name" }).fill("Studio");
  await press(page.getByRole("button", { name: "Create" }));

  await expect(page.getByText("No projects yet")).toBeVisible();
});

test("a server that restricts sign-up promises no account @touch", async ({ page }) => {
  const restrictedServer = await startTestServer({ signUpDomains: [] });
  try {
    await page.goto(restrictedServer.url);

    await expect(page.getByText(/^If you're new/)).toHaveText(/you may need an invitation/);
  } finally {
    await restrictedServer.close();
  }
});

test("a wrong code shows the server's message @touch", async ({ page, server }) => {
  const email = generateEmail();
  await page.goto(server.url);
  await requestCode(page, email);

  await enterCode(page, getWrongCode(readLatestCode(server, email)));

  await expect(page.getByRole("alert")).toContainText("That code isn't right");
});

test("an address that strangers flood signs in with a long code @touch", async ({
  page,
  server,
}) => {
  const email = generateEmail();
  await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      sendRequest(
        server.url,
        "POST",
        "/auth/email",
        { email },
        { "X-Forwarded-For": `198.51.100.${index}` },
      ),
    ),
  );
  await page.goto(server.url);
  await requestCode(page, email);

  const [code] = listMails(server, email).at(-1).subject.split(" ");
  await page.getByRole("textbox", { name: "16-digit code" }).pressSequentially(code);

  await expect(page.getByRole("textbox", { name: "Organisation name" })).toBeVisible();
});

test("the emailed link switches to its account @mouse", async ({ page, server, admin, press }) => {
  const email = `o'r&d+${generateEmail()}`;
  await admin.request("POST", "/auth/email", { email });
  await page.goto(readLatestLink(server, email));

  await press(page.getByRole("button", { name: "Sign in" }));

  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/org`);
});

test("a new code clears the old one's error @touch", async ({ page, server }) => {
  const email = generateEmail();
  await page.goto(server.url);
  await requestCode(page, email);
  await enterCode(page, getWrongCode(readLatestCode(server, email)));
  await expect(page.getByText("That code isn't right")).toBeVisible();

  await page.getByRole("button", { name: "Send a new code" }).tap();

  await expect(page.getByText("That code isn't right")).toBeHidden();
});

test("the emailed link leads to the requested page @mouse", async ({ page, server }) => {
  const { orgId, user } = await createAdmin(server);
  const membersUrl = `${server.url}/org/${orgId}/members`;
  await page.goto(membersUrl);
  await requestCode(page, user.email);

  await page.goto(readLatestLink(server, user.email));
  await page.getByRole("button", { name: "Sign in" }).click();

  await expect(page).toHaveURL(membersUrl);
});

test("a revoked token leads to Sign in, and then back to the page @mouse", async ({
  page,
  server,
  admin,
}) => {
  const membersUrl = `${server.url}/org/${admin.orgId}/members`;
  await page.goto(membersUrl);
  await expect(page.getByText("Test Admin (you)")).toBeVisible();

  await admin.request("POST", "/auth/sign-out");
  await requestCode(page, admin.user.email);
  await enterCode(page, readLatestCode(server, admin.user.email));

  await expect(page.getByText("Test Admin (you)")).toBeVisible();
  await expect(page).toHaveURL(membersUrl);
});

test.describe("with a provider @mouse", () => {
  test.describe.configure({ mode: "default" });
  let identityProvider;
  let server: TestServer;

  test.beforeAll(async () => {
    identityProvider = await startIdentityProvider();
    server = await startTestServer({ identityProviders: [identityProvider.provider] });
  });
  test.afterAll(() => Promise.all([server.close(), identityProvider.close()]));
  test.beforeEach(async ({ page }) => {
    await page.goto(server.url);
    await page.getByRole("button", { name: "Continue with Local provider" }).click();
  });

  test("an existing account confirms by code, and skips to its only org", async ({ page }) => {
    const { user, orgId } = await createAdmin(server);
    await page.locator("[name=email]").fill(user.email);
    await page.getByRole("button", { name: "Allow" }).click();
    await expect(page.getByRole("heading", { name: "Confirm your email" })).toBeVisible();

    await enterCode(page, readLatestCode(server, user.email));

    await expect(page).toHaveURL(`${server.url}/org/${orgId}`);
  });

  test("a cancelled sign-in says so and offers the way back", async ({ page }) => {
    await page.getByRole("button", { name: "Cancel" }).click();
    await expect(page.getByRole("alert")).toHaveText(
      "Sign-in with Local provider was cancelled or refused.",
    );

    await page.getByRole("button", { name: "Back to sign in" }).click();
    await expect(page.getByRole("textbox", { name: "Email" })).toBeVisible();
  });
});
