import { randomUUID } from "node:crypto";
import { publishTestRoute } from "@taptrail/protocol/routes/results";
import { sendRequest, type TestMember } from "./accounts";
import { createProject, sendEdits } from "./content";
import { buildCreate, buildHotspot } from "./edits";
import { addScreen } from "./images";

export const STUDY_TASK = "Pay for the plant in your basket.";

/** Home is tall. Its footer button spans these image pixels. */
export const FOOTER_BUTTON = { x: 117, y: 1930, width: 156, height: 60 };
export const HOME_SIZE = { width: 390, height: 2000 };

/** Home → Basket → Paid. Home's body also links to Help, and Help leads back. */
export async function createStudyProject(member: TestMember) {
  const projectId = await createProject(member);
  const { x, y, width, height } = FOOTER_BUTTON;
  const shapes = `<rect y="1920" width="390" height="80" fill="#fff"/>
    <rect x="${x}" y="${y}" width="${width}" height="${height}" fill="#166534"/>`;
  const [home, basket, paid, help] = [
    await addScreen(member, projectId, {
      name: "Home",
      footerPx: 80,
      image: { ...HOME_SIZE, shapes },
    }),
    await addScreen(member, projectId, { name: "Basket", image: { color: "#fde68a" } }),
    await addScreen(member, projectId, { name: "Paid", image: { color: "#86efac" } }),
    await addScreen(member, projectId, { name: "Help", image: { color: "#fbcfe8" } }),
  ];
  const linkTo = (screen) => ({ targetType: "screen", targetId: screen.id, transition: "none" });
  const wholeScreen = { x: 0, y: 0, w: 1, h: 1 };
  const footerButton = { x: x / 390, y: y / 2000, w: width / 390, h: height / 2000 };
  const hotspots = {
    openBasket: buildHotspot(home.id, { ...footerButton, ...linkTo(basket) }),
    openHelp: buildHotspot(home.id, { x: 0.8, y: 0, w: 0.2, h: 0.04, ...linkTo(help) }),
    closeHelp: buildHotspot(help.id, { ...wholeScreen, targetType: "back" }),
    pay: buildHotspot(basket.id, { ...wholeScreen, h: 0.3, ...linkTo(paid) }),
  };
  await sendEdits(member, projectId, Object.values(hotspots));
  return { projectId, home, basket, paid, help, hotspots };
}

/** Returns the new draft's id. */
export async function createDraft(member: TestMember, projectId: string, fields = {}) {
  const edit = buildCreate("test", { projectId, title: "Checkout", task: STUDY_TASK, ...fields });
  await sendEdits(member, projectId, [edit]);
  return edit.id;
}

export async function publishTest(member: TestMember, projectId: string, fields = {}) {
  const testId = await createDraft(member, projectId, fields);
  const { linkToken } = await member.backend.call(publishTestRoute, { params: { id: testId } });
  const { serverUrl } = member;
  return { testId, serverUrl, linkToken: linkToken!, link: `${serverUrl}/t/${linkToken}` };
}

/** A live test with voice, whose goal is Paid. */
export async function createStudy(member: TestMember, fields = {}) {
  const project = await createStudyProject(member);
  const settings = { goalScreenId: project.paid.id, voiceEnabled: true, ...fields };
  return { ...project, ...(await publishTest(member, project.projectId, settings)) };
}

export function buildTap(screen, t: number, fields = {}) {
  return { type: "tap", screenId: screen.id, t, x: 0.5, y: 0.5, ...fields };
}

export function buildNavigation(screen, t: number, fields = {}) {
  return { type: "navigate", screenId: screen.id, t, ...fields };
}

/** Starts a session over HTTP. `sendEvents` numbers its events. */
export async function startTester({ serverUrl, linkToken }, consentVoice = false) {
  const id = randomUUID();
  const started = await sendRequest(serverUrl, "POST", "/sessions", {
    id,
    linkToken,
    consentVoice,
  });
  const headers = { Authorization: `Bearer ${started.body.token}` };
  const request = (method: string, path: string, body?: unknown) =>
    sendRequest(serverUrl, method, path, body, headers);
  let eventCount = 0;
  return {
    id,
    started,
    request,
    sendEvents: (events, batchFields = {}) =>
      request("POST", `/sessions/${id}/events`, {
        events: events.map((event) => ({ seq: eventCount++, ...event })),
        ...batchFields,
      }),
    sendPcm: (t: number, samples: Int16Array<ArrayBuffer>) =>
      fetch(`${serverUrl}/sessions/${id}/audio?t=${t}`, { method: "POST", headers, body: samples }),
    finish: (body = {}) => request("POST", `/sessions/${id}/finish`, body),
  };
}

export function readWavSamples(wav: Buffer) {
  return new Int16Array(new Uint8Array(wav.subarray(44)).buffer);
}
