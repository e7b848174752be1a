import { randomUUID } from "node:crypto";
import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import { rateLimits } from "@taptrail/server/rate-limits/tables";
import { describe, expect, test } from "vitest";
import { createAdmin, sendRequest } from "../../support/accounts";
import { buildNavigation, buildTap, createStudy, startTester } from "../../support/usability";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);
const study = await createStudy(admin);
const { home, basket, paid, help } = study;

const readSession = async ({ id }) => (await admin.request("GET", `/sessions/${id}`)).body;
const readEvents = async ({ id }) =>
  (await admin.request("GET", `/sessions/${id}/events`)).body.items;

function requestStart(id: string, headers = {}, linkToken = study.linkToken) {
  const body = { id, linkToken, consentVoice: false };
  return sendRequest(server.url, "POST", "/sessions", body, headers);
}

describe("starting", () => {
  test("gives the same token again for the same Idempotency-Key", async () => {
    const [id, headers] = [randomUUID(), { "Idempotency-Key": randomUUID() }];
    const { token, testerLabel } = (await requestStart(id, headers)).body;
    expect((await requestStart(id, headers)).body).toMatchObject({ token, testerLabel });
  });

  test("gives one session to concurrent requests with the same Idempotency-Key", async () => {
    const [id, headers] = [randomUUID(), { "Idempotency-Key": randomUUID() }];
    const responses = await Promise.all(Array.from({ length: 8 }, () => requestStart(id, headers)));
    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(201));
  });

  test("gives no token for another tester's session id", async () => {
    const { id } = await startTester(study);
    expect((await requestStart(id)).status).toBe(422);
  });

  test("is limited per address", async () => {
    const { linkToken } = await createStudy(admin);
    const startFrom = (address: string) =>
      requestStart(randomUUID(), { "X-Forwarded-For": address }, linkToken);
    await startFrom("192.0.2.1");
    await server.context.database.update(rateLimits).set({ points: SESSION_LIMITS.startsPerHour });

    const responses = [await startFrom("192.0.2.1"), await startFrom("192.0.2.2")];
    await server.context.database.delete(rateLimits);

    expect(responses.map(({ status }) => status)).toEqual([429, 201]);
  });
});

describe("events", () => {
  test("are stored once when a batch is repeated", async () => {
    const tester = await startTester(study);
    await tester.sendEvents([buildTap(home, 100)]);
    await tester.sendEvents([buildTap(home, 100, { seq: 0 }), buildTap(home, 200, { seq: 1 })]);

    const tap = {
      type: "tap",
      stepIndex: 0,
      screenId: home.id,
      x: 0.5,
      y: 0.5,
      hotspotId: null,
      cause: null,
    };
    expect(await readEvents(tester)).toEqual([
      { ...tap, seq: 0, t: 100, isMiss: true },
      { ...tap, seq: 1, t: 200, isMiss: true },
    ]);
  });

  test.each([
    ["skips a number", { seq: 1 }],
    ["names a screen outside the test", { screenId: randomUUID() }],
    ["lies outside the image", { x: 1.5 }],
    ["is a tap with no position", { x: null }],
    ["is past the time limit", { t: SESSION_LIMITS.durationMs + 1 }],
    ["is past the event limit", { seq: SESSION_LIMITS.eventCount }],
  ])("are refused when one %s", async (_description, fields) => {
    const tester = await startTester(study);
    expect((await tester.sendEvents([buildTap(home, 100, fields)])).status).toBe(422);
  });

  test("are refused after Finish", async () => {
    const tester = await startTester(study);
    await tester.finish();
    expect((await tester.sendEvents([buildNavigation(paid, 100)])).status).toBe(422);
  });
});

describe("a session's token", () => {
  test.each(["events", "audio?t=0", "finish"])("cannot post %s to another", async (path) => {
    const [tester, other] = [await startTester(study, true), await startTester(study, true)];
    const response = await tester.request("POST", `/sessions/${other.id}/${path}`, { events: [] });
    expect(response.status).toBe(403);
  });

  test("cannot read its own events", async () => {
    const tester = await startTester(study);
    expect((await tester.request("GET", `/sessions/${tester.id}/events`)).status).toBe(401);
  });
});

describe("the outcome", () => {
  test.each([
    ["direct", [basket, paid], "finished"],
    ["indirect", [help, home, basket, paid], "finished"],
    ["direct", [basket, paid, basket], "gave-up"],
    ["elsewhere", [basket], "finished"],
    ["gave-up", [help], "gave-up"],
  ])("is %s for path %#", async (outcome, screens, reason) => {
    const tester = await startTester(study);
    await tester.sendEvents(screens.map((screen, index) => buildNavigation(screen, index + 1)));
    expect((await tester.finish({ reason })).body.outcome).toBe(outcome);
  });

  test("ignores a tester's claim to have completed", async () => {
    const tester = await startTester(study);
    expect((await tester.finish({ completed: true })).body.completed).toBe(false);
  });

  test("is completed on Finish when the test has no goal", async () => {
    const tester = await startTester(await createStudy(admin, { goalScreenId: null }));
    expect((await tester.finish()).body).toMatchObject({ outcome: "completed", completed: true });
  });

  test("is left as soon as the page is hidden", async () => {
    const tester = await startTester(study);
    await tester.sendEvents([], { t: 4000, isHidden: true });
    expect(await readSession(tester)).toMatchObject({ outcome: "left", durationMs: 4000 });
  });

  test("turns from active to left after 30 seconds of silence", async () => {
    const tester = await startTester(study);
    expect((await readSession(tester)).outcome).toBe("active");
    server.clock.advance(31_000);
    expect((await readSession(tester)).outcome).toBe("left");
  });
});

describe("a finishing address with a completion code", async () => {
  const finishUrl = "https://panel.test/done?code=C0DE-7&id={participant}";
  const panelStudy = await createStudy(admin, { finishUrl });
  const requestRedirect = ({ id }) =>
    sendRequest(server.url, "GET", `/sessions/${id}/finish?participant=A%26B`);

  test.each(["", "/test"])("is not in /t/:token%s", async (path) => {
    const text = await (await fetch(panelStudy.link + path)).text();
    expect([text.includes("panel.test"), text.includes("C0DE-7")]).toEqual([true, false]);
  });

  test("is given to a session that has finished, with its participant", async () => {
    const tester = await startTester(panelStudy);
    await tester.finish();
    const { headers } = await requestRedirect(tester);
    expect(headers.get("Location")).toBe("https://panel.test/done?code=C0DE-7&id=A%26B");
  });

  test("is refused to a running session", async () => {
    expect((await requestRedirect(await startTester(panelStudy))).status).toBe(403);
  });

  test("is refused to a session that was left", async () => {
    const tester = await startTester(panelStudy);
    await tester.finish({ reason: "left" });
    expect((await requestRedirect(tester)).status).toBe(403);
  });
});
