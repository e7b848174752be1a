import { findLiveRow } from "@taptrail/core/documents/document";
import { selectProjectView, type ProjectView } from "@taptrail/core/documents/project-view";
import { createWriteResponse } from "@taptrail/core/documents/responses";
import { describeProblem, listPublishProblems } from "@taptrail/core/recording/publishing";
import type { Test } from "@taptrail/protocol/entities/test";
import { ApiError } from "@taptrail/protocol/errors";
import type { RouteResponse } from "@taptrail/protocol/route";
import { closeTestRoute, publishTestRoute } from "@taptrail/protocol/routes/results";
import { generateToken } from "../auth/tokens";
import { getAuthor } from "../content/author";
import { writeDocument } from "../content/write-document";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/connection";
import { handleUserRoute, type RouteHandler, type UserRouteCall } from "../http/route-handler";
import { freezePrototype } from "./frozen-prototypes";
import { authorizeTest } from "./member-access";

type StatusChange = (
  test: Test,
  view: ProjectView,
  transaction: Transaction,
) => Promise<Pick<Test, "status" | "linkToken">>;

const publishTest: StatusChange = async (test, view, transaction) => {
  if (test.status === "live") return test;
  if (test.status === "closed")
    throw new ApiError("invalid", "This test is closed. Use Run again to publish a new one.");
  const problem = listPublishProblems(view, test.steps).find(({ isWarning }) => !isWarning);
  if (problem)
    throw new ApiError("invalid", describeProblem(problem, test.steps.length), {
      field: problem.field,
    });
  await freezePrototype(transaction, test, view);
  return { status: "live", linkToken: generateToken() };
};

const closeTest: StatusChange = async ({ status, linkToken }) => {
  if (status === "draft") throw new ApiError("invalid", "This test isn't published yet");
  return { status: "closed", linkToken };
};

/** Repeating a status change succeeds, and leaves no second activity event. */
async function writeStatus(
  context: ServerContext,
  call: UserRouteCall<typeof publishTestRoute>,
  changeStatus: StatusChange,
): Promise<RouteResponse<typeof publishTestRoute>> {
  const { id, projectId } = (await authorizeTest(context, call, "content.write")).test;
  const change = await writeDocument(context, {
    scope: { kind: "project", id: projectId },
    author: getAuthor(call),
    async plan(document, transaction) {
      const view = selectProjectView(document);
      const test = findLiveRow(document.tables.test, id);
      if (!view || !test) throw new ApiError("invalid", "This test no longer exists");
      const { status, linkToken } = await changeStatus(test, view, transaction);
      const verb = status === "live" ? "published" : "closed";
      const object = { objectType: "test", objectId: id, objectName: test.title } as const;
      return {
        edits: [],
        writeRows(batch) {
          const publishedAt = test.publishedAt ?? batch.timestamp;
          batch.putRow("test", { ...test, status, linkToken, publishedAt }, []);
        },
        activity: status === test.status ? [] : [{ verb, projectId, ...object }],
      };
    },
  });
  return createWriteResponse(change, "test", id);
}

export function createPublishingRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleUserRoute(publishTestRoute, (call) => writeStatus(context, call, publishTest)),
    handleUserRoute(closeTestRoute, (call) => writeStatus(context, call, closeTest)),
  ];
}
