import { buildUploadForm, renderImage } from "../../support/images";
import { EDITORS, MEMBERS, type AccessRow } from "./access-row";

export const rows: AccessRow[] = [
  {
    route: "POST /media",
    allowed: EDITORS,
    buildRequest: async ({ owner }) => ({
      path: "/media",
      body: buildUploadForm({ orgId: owner.orgId }, await renderImage({ width: 8, height: 8 })),
    }),
  },
  {
    route: "GET /media/:key/renditions/:name",
    allowed: MEMBERS,
    buildRequest: ({ imageKey }) => ({ path: `/media/${imageKey}/renditions/thumbnail` }),
  },
  {
    route: "POST /projects/:id/screen-readings",
    allowed: MEMBERS,
    buildRequest: ({ projectId, imageKey }) => ({
      path: `/projects/${projectId}/screen-readings`,
      body: { imageKeys: [imageKey] },
    }),
  },
  {
    route: "GET /projects/:id/link-suggestions",
    allowed: MEMBERS,
    buildRequest: ({ projectId }) => ({ path: `/projects/${projectId}/link-suggestions` }),
  },
  {
    route: "GET /media/:key/changes/:previousKey",
    allowed: MEMBERS,
    buildRequest: ({ imageKey }) => ({ path: `/media/${imageKey}/changes/${imageKey}` }),
  },
];
