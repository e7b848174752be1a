import { defineRoute, idParamsSchema } from "../route";

export const ZIP_MEDIA_TYPE = "application/zip";

export const exportZipRoute = defineRoute({
  method: "GET",
  path: "/projects/:id/export.zip",
  summary: "Download a project as a player that works offline",
  params: idParamsSchema,
  responseType: ZIP_MEDIA_TYPE,
});
