import { createShareLink } from "../../support/play-project";

export async function openAppPlay({ page, server, projectId }) {
  await page.goto(`${server.url}/project/${projectId}/play`);
}

export async function openShareLink({ page, admin, projectId }, password?: string) {
  await page.goto((await createShareLink(admin, projectId, password)).url);
}
