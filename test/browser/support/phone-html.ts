import { createDocument } from "@taptrail/core/documents/document";
import { selectProjectView } from "@taptrail/core/documents/project-view";
import { buildPages } from "@taptrail/core/export/build-pages";
import { planJpeg } from "@taptrail/core/export/jpeg-plan";
import { listImageShapes } from "@taptrail/core/export/page-model";
import { renderPageSvg, renderPrintHtml } from "@taptrail/core/export/print-html";
import { getDocumentRoute } from "@taptrail/protocol/routes/content";
import sharp from "sharp";
import type { TestMember } from "../../support/accounts";
import { fetchRendition } from "../../support/images";

async function encodeJpegUri(member: TestMember, shape) {
  const tile = sharp(await fetchRendition(member, shape.imageKey, shape.tileName));
  const { source, output } = planJpeg(shape, await tile.metadata());
  const jpeg = await tile
    .extract({
      left: 0,
      top: Math.floor(source.y),
      width: source.width,
      height: Math.round(source.height),
    })
    .resize(output)
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString("base64")}`;
}

/** The HTML that a phone hands to expo-print, with sharp in place of Skia as the JPEG encoder. */
export async function renderPhoneHtml(member: TestMember, projectId: string) {
  const snapshot = await member.backend.call(getDocumentRoute, {
    params: { kind: "project", id: projectId },
  });
  const view = selectProjectView(createDocument(snapshot));
  const pageSvgs = [...buildPages(view)].map(async (page, index) => {
    const entries = listImageShapes(page).map(async (shape) => [
      shape,
      await encodeJpegUri(member, shape),
    ]);
    return renderPageSvg(page, index + 1, new Map(await Promise.all(entries)));
  });
  return renderPrintHtml(view.project.name, await Promise.all(pageSvgs));
}
