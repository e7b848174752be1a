import {
  IMPORT_LIMITS,
  importApiFileRoute,
  OVERSIZE_FILE_DETAIL,
  UNREADABLE_FILE_MESSAGE,
} from "@taptrail/protocol/routes/api-docs";
import { getAuthor } from "../content/author";
import { readProject } from "../content/read-document";
import type { Feature, ServerContext } from "../context";
import { handleUserRoute } from "../http/route-handler";
import { receiveFile } from "../media/receive-file";
import { commitImport } from "./commit-import";
import { createApiFileReader } from "./file-reader";

const UPLOAD_LIMIT = {
  maxBytes: IMPORT_LIMITS.fileBytes,
  describeOversize: (): string => `${UNREADABLE_FILE_MESSAGE}. ${OVERSIZE_FILE_DETAIL}`,
};

export function createApiDocsFeature(context: ServerContext): Feature {
  const fileReader = createApiFileReader(context.logger);
  return {
    routes: [
      handleUserRoute(importApiFileRoute, async (call) => {
        const { request, response, params, user } = call;
        const author = getAuthor(call);
        // Authorizes before the upload is read.
        await readProject(context, params.id, { userId: user.id, permission: "content.write" });
        const cancellation = new AbortController();
        response.once("close", () => cancellation.abort());
        const files = await receiveFile(
          { request, response, senderKey: user.id, ...UPLOAD_LIMIT },
          ({ path }) => fileReader.readFile(path, cancellation.signal),
        );
        return commitImport(context, { projectId: params.id, author, files });
      }),
    ],
    close: fileReader.close,
  };
}
