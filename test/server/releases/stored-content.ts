import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { linkIdentity } from "@taptrail/server/auth/social-identities";
import { createAdmin, createMember } from "../../support/accounts";
import { importFile, SHOP_API } from "../../support/api-files";
import { sendEdits } from "../../support/content";
import { buildCreate, buildHotspot, buildUpdate } from "../../support/edits";
import { addScreen, buildUploadForm } from "../../support/images";
import { createShareLink } from "../../support/play-project";
import { BUTTON, renderReadableScreen } from "../../support/readable-screens";
import {
  buildNavigation,
  buildTap,
  createDraft,
  createStudyProject,
  publishTest,
  startTester,
} from "../../support/usability";

export const STORED_LINK_PASSWORD = "open sesame ";
export const STORED_VISITOR_KEY = "5a3b1e00-0000-4000-8000-00000000c0de";
export const STORED_IDENTITY = { issuer: "https://id.taptrail.test", subject: "stored-subject" };

const M4A_BYTES = Buffer.from("\0\0\0\x1cftypM4A \0\0\0\0M4A mp42isom", "latin1");

async function storePrototype(admin) {
  const project = await createStudyProject(admin);
  const { projectId, home, basket, paid, hotspots } = project;
  const folderId = randomUUID();
  await admin.request("POST", "/folders", { id: folderId, orgId: admin.orgId, name: "Clients" });
  const section = buildCreate("section", { projectId, name: "Checkout" });
  const deletedScreen = await addScreen(admin, projectId, { name: "Deleted" });
  const sharedTab = { x: 0, y: 0.9, w: 0.2, h: 0.1, sharedId: randomUUID(), anchor: "bottom" };
  await sendEdits(admin, projectId, [
    buildUpdate("project", projectId, { folderId, viewport: "phone" }),
    section,
    buildUpdate("screen", basket.id, { sectionId: section.id, headerPx: 60 }),
    buildUpdate("screen", paid.id, { timerMs: 5000, timerTargetId: home.id, isLoading: true }),
    buildUpdate("hotspot", hotspots.openHelp.id, { isOverlay: true, transition: "slide-up" }),
    ...[basket, paid].map(({ id }) => buildHotspot(id, { ...sharedTab, targetId: home.id })),
    buildHotspot(paid.id, { url: "https://example.com/receipt" }),
    buildHotspot(paid.id, { y: 0.4, targetId: deletedScreen.id, keepScroll: true }),
    { op: "delete", entity: "screen", id: deletedScreen.id },
  ]);
  return project;
}

async function storeApiDocs(admin, { projectId, basket, hotspots }) {
  await importFile(admin, projectId, SHOP_API);
  const endpoint = buildCreate("endpoint", { projectId, method: "POST", path: "/payments" });
  const variables = { base: "https://api.example.test", STRIPE_KEY: "stored-key", page: "1" };
  const environment = buildCreate("environment", { projectId, name: "Sandbox", variables });
  const pin = { endpointId: endpoint.id, screenId: basket.id };
  const { version } = await sendEdits(admin, projectId, [
    endpoint,
    environment,
    buildCreate("pin", pin),
    buildCreate("pin", { ...pin, hotspotId: hotspots.pay.id }),
  ]);
  // Two clients write from one version, so that Activity stores a conflict.
  for (const page of ["2", "3"]) {
    const patch = { version, variables: { ...variables, page } };
    await admin.request("PATCH", `/environments/${environment.id}`, patch, {
      "Client-Id": page,
      "Idempotency-Key": page,
    });
  }
  return environment.id;
}

async function storeSessions(test, { home, basket, paid, help, hotspots }) {
  const browserTester = await startTester(test, true);
  await browserTester.sendEvents(
    [
      buildNavigation(home, 0),
      buildTap(home, 50),
      buildTap(home, 100, { hotspotId: hotspots.openHelp.id }),
      buildNavigation(help, 100, { cause: "hotspot", hotspotId: hotspots.openHelp.id }),
      buildTap(help, 200, { hotspotId: hotspots.closeHelp.id }),
      buildNavigation(home, 200, { cause: "back" }),
      { type: "scroll", screenId: home.id, t: 250, y: 0.2 },
      buildTap(home, 300, { hotspotId: hotspots.openBasket.id }),
      buildNavigation(basket, 300, { cause: "hotspot", hotspotId: hotspots.openBasket.id }),
      buildTap(basket, 400, { hotspotId: hotspots.pay.id }),
      buildNavigation(paid, 400, { cause: "hotspot", hotspotId: hotspots.pay.id }),
    ],
    { viewport: { width: 390, height: 718 } },
  );
  await browserTester.sendPcm(0, new Int16Array(160).fill(1000));
  await browserTester.finish();

  const phoneTester = await startTester(test, true);
  await phoneTester.sendEvents([buildNavigation(home, 0), buildTap(home, 50)]);
  const recording = buildUploadForm({ t: 0, durationMs: 50 }, M4A_BYTES, "voice.m4a");
  await phoneTester.request("POST", "/media", recording);
  await phoneTester.finish();
  return { browserSessionId: browserTester.id, phoneSessionId: phoneTester.id };
}

async function storeReview(admin, { projectId, basket }) {
  const [versionId, threadId] = [randomUUID(), randomUUID()];
  const post = async (path, body) => {
    const headers = { "Visitor-Key": STORED_VISITOR_KEY };
    const response = await admin.request("POST", path, { id: randomUUID(), ...body }, headers);
    if (response.status >= 300) throw new Error(`POST ${path} failed: ${response.body.message}`);
    return response.body;
  };
  await post("/versions", { id: versionId, projectId, name: "First review" });
  const link = await post("/share-links", {
    projectId,
    versionId,
    name: "Client",
    commentsEnabled: true,
  });
  const spot = { screenId: basket.id, x: 0.5, y: 0.25 };
  await post("/comments", { ...spot, text: "Team only" });
  await post(`/s/${link.token}/comments`, {
    ...spot,
    id: threadId,
    text: "Show the total",
    authorName: "Visitor",
  });
  await post(`/comments/${threadId}/replies`, { text: "Done" });
  await post(`/comments/${threadId}/read`);
  return { versionId, reviewLinkToken: link.token };
}

/** A test with several steps, and a session that answered its question. */
async function storeStudy(admin, { projectId, basket, paid }) {
  const study = await publishTest(admin, projectId, {
    steps: [
      {
        id: randomUUID(),
        type: "task",
        text: "Pay",
        startScreenId: basket.id,
        goalScreenIds: [paid.id],
        asksEase: true,
      },
      { id: randomUUID(), type: "question", text: "Would you buy here?", format: "text" },
    ],
  });
  const tester = await startTester(study);
  const answer = { stepIndex: 1, kind: "question", startT: 0, endT: 50, text: "Yes" };
  await tester.sendEvents([], { answers: [answer] });
  await tester.finish();
  return { ...study, sessionId: tester.id };
}

/** Adds a screen with text, and waits until the server has read every screen. */
async function storeReadings(admin, projectId) {
  const image = await renderReadableScreen("Basket");
  const screen = await addScreen(admin, projectId, { name: "Readable", image });
  const rect = { x: BUTTON.x / 390, y: BUTTON.y / 844, w: BUTTON.w / 390, h: BUTTON.h / 844 };
  await sendEdits(admin, projectId, [buildHotspot(screen.id, { ...rect, targetType: "back" })]);
  const suggestionsPath = `/projects/${projectId}/link-suggestions`;
  while ((await admin.request("GET", suggestionsPath)).body.pendingCount > 0) await sleep(250);
}

async function storeAccounts(server, admin) {
  const invitation = { orgId: admin.orgId, invitedEmail: "invited@taptrail.test", role: "editor" };
  await admin.request("POST", "/memberships", invitation);
  await linkIdentity(server.context.database, STORED_IDENTITY, admin.user.id);
  const formerAdmin = await createAdmin(server);
  await formerAdmin.request("PUT", "/me/notifications", { commentMail: false });
  await formerAdmin.request("DELETE", `/orgs/${formerAdmin.orgId}`);
  return createMember(server, admin.orgId, "viewer");
}

/** Stores at least one of every kind of server data. */
export async function storeContent(server, admin) {
  const project = await storePrototype(admin);
  const { projectId, paid } = project;
  await storeReadings(admin, projectId);
  const environmentId = await storeApiDocs(admin, project);
  const test = await publishTest(admin, projectId, { goalScreenId: paid.id, voiceEnabled: true });
  const sessionIds = await storeSessions(test, project);
  const note = { id: randomUUID(), t: 100, text: "Opens Help" };
  await admin.request("POST", `/sessions/${sessionIds.browserSessionId}/notes`, note);
  const report = await admin.request("POST", `/tests/${test.testId}/report`);
  const protectedLink = await createShareLink(admin, projectId, STORED_LINK_PASSWORD);
  await admin.request("POST", `/s/${protectedLink.token}/unlock`, { password: "wrong" });
  return {
    ...project,
    ...test,
    ...sessionIds,
    ...(await storeReview(admin, project)),
    orgId: admin.orgId,
    environmentId,
    protectedLink,
    reportPath: new URL(report.body.url).pathname,
    draftTestId: await createDraft(admin, projectId, { title: "Unpublished" }),
    study: await storeStudy(admin, project),
    viewer: (await storeAccounts(server, admin)).user,
    openLink: await createShareLink(admin, projectId),
  };
}
