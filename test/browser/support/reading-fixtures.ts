import { createLogger } from "@taptrail/server/logger";
import { createScreenReader } from "@taptrail/server/screen-reading/screen-reader";
import { startTestServer } from "../../support/test-server";
import { test as base } from "./fixtures";

/** The usual fixtures, on a server that recognises text. */
export const test = base.extend({
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startTestServer({
        screenReader: createScreenReader(createLogger("error")),
      });
      await provide(server);
      await server.close();
    },
    { scope: "worker", timeout: 120_000 },
  ],
});
