import { getExportFileName } from "@taptrail/core/export/file-name";
import { ApiError } from "@taptrail/protocol/errors";
import { exportZipRoute } from "@taptrail/protocol/routes/export";
import { readProject } from "../content/read-document";
import type { Feature, ServerContext } from "../context";
import { handleUserRoute } from "../http/route-handler";
import { listZipEntries } from "./zip-entries";
import { sendZip } from "./zip-stream";

export function createExportFeature(context: ServerContext): Feature {
  const exportZip = handleUserRoute(exportZipRoute, async ({ params, user, response }) => {
    const view = await readProject(context, params.id, {
      userId: user.id,
      permission: "project.export",
    });
    if (view.screens.length === 0) throw new ApiError("invalid", "Add a screen before you export");
    const entries = await listZipEntries(context, view);
    response.attachment(getExportFileName(view.project.name, "zip"));
    await sendZip(response, entries);
  });
  return { routes: [exportZip] };
}
