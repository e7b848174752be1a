import { runTransaction } from "@taptrail/server/database/connection";
import { reclassifyGoalRoutes } from "@taptrail/server/usability/reclassify-routes";
import { taskAttempts } from "@taptrail/server/usability/tables";
import { expect, test } from "vitest";
import { createAdmin } from "../../support/accounts";
import { buildNavigation, createStudy, startTester } from "../../support/usability";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();

test("a long route that was stored as direct becomes indirect", async () => {
  const { database } = server.context;
  const admin = await createAdmin(server);
  const study = await createStudy(admin);
  const tester = await startTester(study);
  await tester.sendEvents(
    [study.help, study.basket, study.paid].map((screen) => buildNavigation(screen, 100)),
  );
  await database.update(taskAttempts).set({ goalRoute: "direct" });

  await runTransaction(database, reclassifyGoalRoutes);

  expect((await admin.request("GET", `/sessions/${tester.id}`)).body.outcome).toBe("indirect");
});
