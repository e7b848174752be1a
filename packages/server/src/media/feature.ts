import { randomUUID } from "node:crypto";
import { describeImageProblem } from "@taptrail/core/images/image-problem";
import { LIMITS } from "@taptrail/protocol/limits";
import { parseInput } from "@taptrail/protocol/parse-input";
import {
  getRenditionRoute,
  imageUploadFieldsSchema,
  ORG_ID_HEADER,
  uploadMediaRoute,
  type UploadedImage,
} from "@taptrail/protocol/routes/media";
import type { Request, Response } from "express";
import { authenticateToken, readBearerToken } from "../auth/tokens";
import type { Feature, ServerContext } from "../context";
import { handlePublicRoute, handleUserRoute } from "../http/route-handler";
import { authorizeAnyOrg, authorizeOrg } from "../orgs/access";
import { createAvifHandler } from "./avif-tiles";
import { receiveRecording } from "../usability/receive-audio";
import { findTesterSession } from "../usability/tester-access";
import { createDeletionHandlers } from "./deletion-jobs";
import { authorizeImage } from "./image-access";
import { createImagePurgeHandler } from "./purge-images";
import { receiveFile } from "./receive-file";
import { readRendition, streamRendition } from "./send-rendition";
import { storeImage } from "./store-image";

const IMAGE_SIZE_LIMIT = {
  maxBytes: LIMITS.imageBytes,
  describeOversize: (fileName: string): string => describeImageProblem(fileName, "too-many-bytes"),
};

async function receiveImage(
  context: ServerContext,
  userId: string,
  request: Request,
  response: Response,
): Promise<UploadedImage> {
  await authorizeAnyOrg(context.database, { userId, permission: "content.write" });
  return receiveFile(
    { request, response, senderKey: userId, ...IMAGE_SIZE_LIMIT },
    async (file) => {
      const fields = parseInput(imageUploadFieldsSchema, file.fields);
      const { orgId, key = randomUUID(), fileName = file.name } = fields;
      await authorizeOrg(context.database, { orgId, userId, permission: "content.write" });
      return storeImage(context, { orgId, imageKey: key }, { ...file, name: fileName });
    },
  );
}

export function createMediaFeature(context: ServerContext): Feature {
  return {
    routes: [
      handlePublicRoute(uploadMediaRoute, async ({ request, response }) => {
        const session = await findTesterSession(context, readBearerToken(request));
        if (session) return receiveRecording(context, session, { request, response });
        const { user } = await authenticateToken(context, readBearerToken(request));
        return receiveImage(context, user.id, request, response);
      }),
      handleUserRoute(getRenditionRoute, async ({ params: { key, name }, user, response }) => {
        const { orgId } = await authorizeImage(context.database, key, user.id);
        const rendition = await readRendition(context, { orgId, imageKey: key, name });
        await streamRendition(response.set(ORG_ID_HEADER, orgId), rendition);
      }),
    ],
    jobs: [
      ...createDeletionHandlers(context),
      createAvifHandler(context),
      createImagePurgeHandler(context),
    ],
  };
}
