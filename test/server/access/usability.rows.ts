import { randomUUID } from "node:crypto";
import { createDraft, publishTest, startTester } from "../../support/usability";
import { EDITORS, EVERYONE, MEMBERS, type AccessRow, type Actor } from "./access-row";

/** Fills the route's parameters from a live test that has one session with audio. */
function buildRow(route: string, allowed: Actor[], body?: object, query = ""): AccessRow {
  return {
    route,
    allowed,
    async buildRequest({ owner, projectId, screenId, imageKey }) {
      const test = await publishTest(owner, projectId, { voiceEnabled: true });
      const tester = await startTester(test, true);
      await tester.sendPcm(0, new Int16Array(160));
      const path = route
        .split(" ")[1]!
        .replace("/projects/:id", `/projects/${projectId}`)
        .replace("/tests/:id", `/tests/${test.testId}`)
        .replace("/sessions/:id", `/sessions/${tester.id}`)
        .replace(":token", test.linkToken)
        .replace(":screenId", screenId)
        .replace(":key/:name", `${imageKey}/thumbnail`);
      return { path: path + query, body };
    },
  };
}

const NOTE = { id: randomUUID(), t: 0, text: "Hesitates" };
const REASON = { stepIndex: 0, kind: "give-up" };

/** Fills the route's parameters from a test with a report, whose one session has a note and a quote. */
function buildFindingsRow(route: string, allowed: Actor[], body?: object): AccessRow {
  return {
    route,
    allowed,
    async buildRequest({ owner, projectId, imageKey }) {
      const test = await publishTest(owner, projectId);
      const tester = await startTester(test);
      await tester.sendEvents([], { answers: [{ ...REASON, startT: 0, endT: 0, text: "Lost" }] });
      await tester.finish({ reason: "gave-up" });
      await owner.request("POST", `/sessions/${tester.id}/notes`, NOTE);
      const report = await owner.request("POST", `/tests/${test.testId}/report`);
      const path = route
        .split(" ")[1]!
        .replace("/r/:token", new URL(report.body.url).pathname)
        .replace(":id", tester.id)
        .replace(":noteId", NOTE.id)
        .replace(":key/:name", `${imageKey}/thumbnail`);
      return { path, body };
    },
  };
}

/** Only the session's own token is accepted, and no account's. */
const NO_ACCOUNT: Actor[] = [];

export const rows: AccessRow[] = [
  {
    route: "POST /tests/:id/publish",
    allowed: EDITORS,
    buildRequest: async ({ owner, projectId }) => ({
      path: `/tests/${await createDraft(owner, projectId)}/publish`,
    }),
  },
  {
    route: "POST /sessions",
    allowed: EVERYONE,
    async buildRequest({ owner, projectId }) {
      const { linkToken } = await publishTest(owner, projectId);
      return { path: "/sessions", body: { id: randomUUID(), linkToken, consentVoice: false } };
    },
  },
  {
    route: "GET /sessions/:id/finish",
    allowed: EVERYONE,
    async buildRequest({ owner, projectId }) {
      const finishUrl = "https://panel.test/done";
      const tester = await startTester(await publishTest(owner, projectId, { finishUrl }));
      await tester.finish();
      return { path: `/sessions/${tester.id}/finish` };
    },
  },
  buildRow("POST /tests/:id/close", EDITORS),
  buildRow("GET /t/:token", EVERYONE),
  buildRow("GET /t/:token/test", EVERYONE),
  buildRow("GET /t/:token/media/:key/:name", EVERYONE),
  buildRow("POST /sessions/:id/events", NO_ACCOUNT, { events: [] }),
  buildRow("POST /sessions/:id/audio", NO_ACCOUNT, {}, "?t=0"),
  buildRow("POST /sessions/:id/finish", NO_ACCOUNT),
  buildRow("GET /projects/:id/test-outcomes", MEMBERS),
  buildRow("GET /tests/:id/prototype", MEMBERS),
  buildRow("GET /tests/:id/results", MEMBERS),
  buildRow("GET /tests/:id/sessions", MEMBERS),
  buildRow("GET /tests/:id/heatmaps/:screenId", MEMBERS),
  buildRow("GET /tests/:id/results.csv", EDITORS),
  buildRow("GET /sessions/:id", MEMBERS),
  buildRow("GET /sessions/:id/events", MEMBERS),
  buildRow("GET /sessions/:id/audio", EDITORS),
  buildRow("GET /tests/:id/quotes", MEMBERS, undefined, "?stepIndex=0"),
  buildRow("GET /tests/:id/notes", MEMBERS),
  buildRow("GET /tests/:id/report", EDITORS),
  buildRow("POST /tests/:id/report", EDITORS),
  buildRow("DELETE /tests/:id/report", EDITORS),
  buildFindingsRow("GET /r/:token", EVERYONE),
  buildFindingsRow("GET /r/:token/media/:key/:name", EVERYONE),
  buildFindingsRow("PATCH /sessions/:id/answers", EDITORS, { ...REASON, isInReport: true }),
  buildFindingsRow("POST /sessions/:id/notes", EDITORS, NOTE),
  buildFindingsRow("PATCH /sessions/:id/notes/:noteId", EDITORS, { isInReport: true }),
  buildFindingsRow("DELETE /sessions/:id/notes/:noteId", EDITORS),
  buildRow("PATCH /sessions/:id", EDITORS, { isExcluded: true }),
  buildRow("DELETE /sessions/:id", EDITORS),
  buildRow("DELETE /sessions/:id/audio", EDITORS),
];
