import { applyEditsRoute, getProjectRoute } from "@taptrail/protocol/routes/content";
import type { TestMember } from "./accounts";
import { buildCreate } from "./edits";

export async function sendEdits(member: TestMember, projectId: string, edits) {
  const { change } = await member.backend.call(applyEditsRoute, {
    params: { kind: "project", id: projectId },
    body: { edits },
  });
  return change;
}

/** Returns the new project's id. */
export async function createProject(member: TestMember, name = "Test project") {
  const edit = buildCreate("project", { orgId: member.orgId, name });
  await sendEdits(member, edit.id, [edit]);
  return edit.id;
}

export function fetchProject(member: TestMember, id: string) {
  return member.backend.call(getProjectRoute, { params: { id } });
}
