import { createLogger } from "@taptrail/server/logger";
import { createAdmin } from "../support/accounts";
import { startDatabaseOutage } from "../support/database-outage";
import { createPlayProject, createShareLink } from "../support/play-project";
import { startTestServer } from "../support/test-server";
import { expect, test as base } from "./support/fixtures";

const test = base.extend({
  async ownServer({}, use) {
    const server = await startTestServer({ logger: createLogger("silent") });
    await use(server);
    await server.close();
  },
});

test("a link opened during an outage says so, and then plays by itself @touch", async ({
  page,
  ownServer,
}) => {
  const admin = await createAdmin(ownServer);
  const { projectId } = await createPlayProject(admin, { Home: {} });
  const link = await createShareLink(admin, projectId);
  const endOutage = await startDatabaseOutage(ownServer.databaseUrl);
  await page.goto(link.url);
  await expect(page.getByRole("heading")).toHaveText("This page can't load right now");

  await endOutage();

  await expect(page.getByRole("group", { name: "Home" })).toBeVisible();
});
