import { selectProjectView } from "@taptrail/core/documents/project-view";
import { createProjectResponse } from "@taptrail/core/documents/responses";
import { planRestore } from "@taptrail/core/versions/plan-restore";
import type { Change } from "@taptrail/protocol/changes";
import { ApiError } from "@taptrail/protocol/errors";
import {
  createVersionRoute,
  deleteVersionRoute,
  getVersionRoute,
  listVersionsRoute,
  nameVersionRoute,
  restoreVersionRoute,
} from "@taptrail/protocol/routes/versions";
import { z } from "zod";
import { getAuthor } from "../content/author";
import { readProject } from "../content/read-document";
import { writeDocument } from "../content/write-document";
import type { Feature, ServerContext } from "../context";
import { acquireTransferPermit } from "../http/large-transfers";
import { handleGuardedUserRoute, handleUserRoute, type UserRouteCall } from "../http/route-handler";
import { handleJob } from "../jobs/queue";
import { authorizeAnyOrg } from "../orgs/access";
import { readVersion, readVersionPage } from "./read-versions";
import { authorizeVersion, readVersionSnapshot, type OwnedVersion } from "./version-access";
import {
  createNamedVersion,
  deleteVersion,
  nameVersion,
  purgeExpiredVersions,
} from "./version-changes";

const purgeVersionsJob = {
  name: "purge-expired-versions",
  dataSchema: z.object({}),
  schedule: "23 3 * * *",
};

function restoreVersion(
  context: ServerContext,
  call: UserRouteCall<typeof restoreVersionRoute>,
  version: OwnedVersion,
): Promise<Change> {
  return writeDocument(context, {
    scope: { kind: "project", id: version.projectId },
    author: getAuthor(call),
    async plan(document, transaction) {
      const view = selectProjectView(document);
      if (!view) throw new ApiError("invalid", "This project no longer exists");
      const snapshot = await readVersionSnapshot(transaction, version);
      return { edits: planRestore(view, { versionId: version.id, snapshot, ...call.body }) };
    },
  });
}

export function createVersionsFeature(context: ServerContext): Feature {
  const { database } = context;
  return {
    jobs: [handleJob(purgeVersionsJob, () => purgeExpiredVersions(context))],
    routes: [
      handleUserRoute(listVersionsRoute, async ({ user, params, query }) => {
        await readProject(context, params.id, { userId: user.id, permission: "content.read" });
        return readVersionPage(database, params.id, query.cursor);
      }),
      handleGuardedUserRoute(
        createVersionRoute,
        ({ user }) => authorizeAnyOrg(database, { userId: user.id, permission: "content.write" }),
        async ({ user, body }) => {
          const writer = { userId: user.id, permission: "content.write" } as const;
          const { orgId } = (await readProject(context, body.projectId, writer)).project;
          await createNamedVersion(context, { ...body, orgId, authorId: user.id });
          return readVersion(database, body.id);
        },
      ),
      handleUserRoute(getVersionRoute, async (call) => {
        const version = await authorizeVersion(database, call, "content.read");
        await acquireTransferPermit(call.user.id, call.response);
        const snapshot = await readVersionSnapshot(database, version);
        return { ...(await readVersion(database, version.id)), ...createProjectResponse(snapshot) };
      }),
      handleGuardedUserRoute(
        nameVersionRoute,
        (call) => authorizeVersion(database, call, "content.write"),
        async (call, version) => {
          await nameVersion(context, version, call.body.name);
          return readVersion(database, version.id);
        },
      ),
      handleUserRoute(deleteVersionRoute, async (call) =>
        deleteVersion(context, await authorizeVersion(database, call, "content.write")),
      ),
      handleGuardedUserRoute(
        restoreVersionRoute,
        (call) => authorizeVersion(database, call, "content.write"),
        async (call, version) => ({ change: await restoreVersion(context, call, version) }),
      ),
    ],
  };
}
