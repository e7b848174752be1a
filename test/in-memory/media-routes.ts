import { createHash } from "node:crypto";
import { UnreachableError } from "@taptrail/client/transport/backend";
import { describeImageProblem } from "@taptrail/core/images/image-problem";
import { inspectImage } from "@taptrail/core/images/inspect-image";
import { ApiError } from "@taptrail/protocol/errors";
import { uploadMediaRoute } from "@taptrail/protocol/routes/media";

/** Adds POST /media. `openFilePart` turns the form's `file` part into a Blob. */
export function addMediaRoutes(server, openFilePart = (part) => part) {
  server.handleUserRoute(uploadMediaRoute, async ({ rawBody: form }) => {
    // React Native's FormData has no `get`.
    const [file, fileName, imageKey] = ["file", "fileName", "key"].map(
      (name) => form.getAll(name)[0],
    );
    const bytes = new Uint8Array(await openFilePart(file).arrayBuffer());
    const header = inspectImage(bytes);
    if ("problem" in header) {
      const message = describeImageProblem(fileName, header.problem);
      throw new ApiError("invalid", message, { field: "file" });
    }
    const size = { width: header.width, height: header.height };
    const imageHash = createHash("sha256").update(bytes).digest("hex");
    server.content.addImage(imageKey, { ...size, imageHash, placeholder: "data:," });
    return { ...size, imageKey };
  });
}

/** Serves the rendition's name as its content, for any image that a screen refers to. */
export function createInMemoryDownloader(server) {
  return async (imageKey: string, name: string) => {
    const document = [...server.content.documents.values()].find(({ tables }) =>
      [...tables.screen.values()].some((screen) => screen.imageKey === imageKey),
    );
    if (!document || server.faults.fault === "unreachable") throw new UnreachableError();
    const { orgId } = document.tables.project.get(document.scope.id);
    return { orgId, bytes: Uint8Array.from(Buffer.from(name)), mediaType: "image/webp" };
  };
}
