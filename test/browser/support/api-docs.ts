import type { Locator, Page } from "@playwright/test";
import type { TestMember } from "../../support/accounts";
import { fetchDocument } from "../../support/api-files";
import { sendEdits } from "../../support/content";
import { buildCreate } from "../../support/edits";

export function getButton(parent: Page | Locator, name: string) {
  return parent.getByRole("button", { name, exact: true });
}

export function getGroup(parent: Page | Locator, name: string) {
  return parent.getByRole("group", { name, exact: true });
}

export function getEndpointRows(parent: Page | Locator) {
  return parent.getByRole("button", { name: /^(GET|POST|PUT|PATCH|DELETE) / });
}

/** Returns the new endpoint's id. */
export async function addEndpoint(member: TestMember, projectId: string, fields: object) {
  const edit = buildCreate("endpoint", { projectId, method: "GET", ...fields });
  await sendEdits(member, projectId, [edit]);
  return edit.id;
}

export async function openApiDocs(
  page: Page,
  member: TestMember,
  projectId: string,
  endpointId?: string,
) {
  await page.goto(
    `${member.serverUrl}/project/${projectId}/api${endpointId ? `?endpoint=${endpointId}` : ""}`,
  );
}

export async function fetchLiveRows(member: TestMember, projectId: string, entity: string) {
  const { rows } = await fetchDocument(member, projectId);
  return (rows[entity] ?? []).filter((row) => row.deletedAt === null);
}
