import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { test } from "@playwright/test";
import { extractZip } from "../../support/exported-files";
import { createShareLink } from "../../support/play-project";

export async function openAppPlay({ page, server, projectId }) {
  await page.goto(`${server.url}/project/${projectId}/play`);
}

export async function openShareLink({ page, admin, projectId }, password?: string) {
  await page.goto((await createShareLink(admin, projectId, password)).url);
}

/** Opens the export from disk, with the network off. */
export async function openExtractedZip(page, zipBytes) {
  const indexPath = join(extractZip(zipBytes, test.info().outputDir), "index.html");
  await page.context().setOffline(true);
  await page.goto(pathToFileURL(indexPath).href);
}

export async function openZip({ page, admin, projectId }) {
  const { bytes } = await admin.request("GET", `/projects/${projectId}/export.zip`);
  await openExtractedZip(page, bytes);
}
