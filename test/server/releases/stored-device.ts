import { randomUUID } from "node:crypto";
import { createSignOutQueue } from "@taptrail/client/access/sign-out-queue";
import { getCommentsQueryOptions } from "@taptrail/client/comments/comments-query";
import { createDownloader } from "@taptrail/client/images/download-rendition";
import { fetchReadings } from "@taptrail/client/readings-query";
import { captureReplacedImage } from "@taptrail/core/images/replaced-image";
import { createPlayEngine } from "@taptrail/core/play/engine";
import { createTesterFlow } from "@taptrail/core/recording/tester-flow";
import { getReadingsQueryKey } from "@taptrail/protocol/screen-reading";
import { transport } from "../../../packages/player/src/tester/transport";
import { createFaultSwitch } from "../../in-memory/fault-switch";
import { createInMemoryFileStore } from "../../in-memory/file-store";
import { createInMemoryStorage } from "../../in-memory/key-value-store";
import { createUser } from "../../support/accounts";
import { buildComment, buildReply } from "../../support/comments";
import { buildHotspot, buildScreen, buildUpdate } from "../../support/edits";
import { renderImage } from "../../support/images";
import { attachInstantSurface } from "../../support/study-prototype";
import { createSettingsStore, openDevice } from "./open-device";

export const DRAFT_NAME = "Typed and not saved";
export const QUEUED_COMMENT_TEXT = "Written offline";
export const QUEUED_REPLY_TEXT = "Answered offline";
export const UNSENT_REASON = "Could not find the basket";

function omitServerFields({ version: _v, placeholder: _p, imageHash: _h, ...fields }) {
  return fields;
}

/** Returns the project as it will be once the queue has been sent. */
async function queueEdits({ client, uploads }, content, uploadBytes) {
  const { projectId, orgId, home, basket, help } = content;
  const screen = buildScreen(projectId, { name: "Added offline" });
  const upload = { ...screen.payload, orgId, fileName: "added.png", imageFormat: "png" };
  const view = client.getView();
  const replacement = {
    ...upload,
    imageKey: randomUUID(),
    replacedImage: captureReplacedImage(view, view.screensById.get(help.id)),
  };
  await uploads.storeFile(upload, uploadBytes);
  await uploads.storeFile(replacement, uploadBytes);
  await uploads.enqueue([upload, replacement]);
  client.applyEdits(screen);
  client.applyEdits(buildUpdate("screen", home.id, { name: "Renamed offline" }));
  client.applyEdits(buildUpdate("screen", help.id, { imageKey: replacement.imageKey }));
  client.applyEdits(
    buildHotspot(screen.id, { targetId: help.id, isOverlay: true }),
    buildUpdate("hotspot", content.hotspots.pay.id, { h: 0.25 }),
  );
  client.applyEdits(
    buildUpdate("environment", content.environmentId, { variables: { page: "offline" } }),
  );
  client.applyEdits({ op: "delete", entity: "test", id: content.draftTestId });
  client.applyEdits({ op: "delete", entity: "screen", id: basket.id });
  client.history.undo(client.scope);
  const { screens, hotspotsByScreenId } = client.getView();
  return {
    screens: screens.map(omitServerFields),
    hotspots: [...hotspotsByScreenId.values()].flat().map(omitServerFields),
  };
}

async function queueComments({ comments }, { projectId, orgId, home }) {
  const thread = buildComment(home.id, { imageKey: home.imageKey });
  const deletedReply = { ...buildReply(), threadId: thread.id };
  for (const action of [
    { type: "create", ...thread },
    { type: "edit", id: thread.id, text: QUEUED_COMMENT_TEXT },
    { type: "reply", ...buildReply(QUEUED_REPLY_TEXT), threadId: thread.id },
    { type: "reply", ...deletedReply },
    { type: "delete", id: deletedReply.id },
    { type: "resolve", id: thread.id, isResolved: true },
    { type: "read", id: thread.id },
  ]) {
    await comments.enqueue({ id: projectId, orgId }, action);
  }
}

/** A member's device that cached the project, and then worked offline. */
export async function storeMemberDevice(admin, content) {
  const { projectId } = content;
  const faults = createFaultSwitch();
  const [storage, files] = [createInMemoryStorage(), createInMemoryFileStore()];
  const device = await openDevice(projectId, {
    backend: faults.wrapBackend(admin.backend),
    storage,
    files,
    download: createDownloader(admin),
  });
  const { client } = device;
  await client.queryClient.fetchQuery(getCommentsQueryOptions(client, projectId));
  await client.queryClient.fetchQuery({
    queryKey: getReadingsQueryKey(projectId),
    queryFn: () => fetchReadings(client, projectId),
    meta: { persist: true },
  });

  faults.fault = "unreachable";
  const uploadBytes = await renderImage();
  const queuedProject = await queueEdits(device, content, uploadBytes);
  await queueComments(device, content);
  device.nameDraft.setValues({ name: DRAFT_NAME });
  device.close();
  return {
    queuedProject,
    deviceStorage: Object.fromEntries(storage.entries),
    deviceFiles: Object.fromEntries(
      (await files.listFiles("")).map(({ path }) => [path, uploadBytes.toString("base64")]),
    ),
  };
}

/** A tester whose connection ended after the start, and who then gave up with a reason. */
export async function storeTesterDevice(admin, { serverUrl, linkToken }) {
  const settings = {};
  const rejectRequest = () => Promise.reject(new TypeError("The network is down"));
  const flow = createTesterFlow({
    test: (await admin.request("GET", `/t/${linkToken}/test`)).body,
    link: { serverUrl, linkToken },
    createEngine: createPlayEngine,
    ports: {
      storage: createSettingsStore(settings),
      transport: { ...transport, sendEvents: rejectRequest, sendEnding: rejectRequest },
      microphone: { close() {} },
      generateId: randomUUID,
    },
  });
  flow.confirmIntro();
  await new Promise((resolve) => flow.subscribe(resolve));
  flow.startTask();
  attachInstantSurface(flow.getEngine());
  flow.endTask("gave-up");
  flow.changeAnswer({ text: UNSENT_REASON });
  flow.submitAnswer();
  flow.leave();
  return { sessionId: flow.sessionId, serverUrl, settings };
}

/** A device that signed out offline, and so has yet to revoke its token. */
export async function storeSignedOutDevice(server) {
  const { serverUrl, token, user } = await createUser(server);
  const settings = {};
  const secureStore = createSettingsStore(settings);
  const queue = createSignOutQueue({ secureStore, generateId: randomUUID });
  queue.addSignOut({ serverUrl, token, userId: user.id, keepsUnsentWork: false });
  return { token, settings };
}
