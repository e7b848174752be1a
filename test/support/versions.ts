import { randomUUID } from "node:crypto";
import {
  createVersionRoute,
  getVersionRoute,
  listVersionsRoute,
} from "@taptrail/protocol/routes/versions";
import type { TestMember } from "./accounts";

export function saveVersion(member: TestMember, projectId: string, name = "First draft") {
  return member.backend.call(createVersionRoute, { body: { id: randomUUID(), projectId, name } });
}

export function fetchVersion(member: TestMember, id: string) {
  return member.backend.call(getVersionRoute, { params: { id } });
}

export async function listVersions(member: TestMember, projectId: string) {
  return (await member.backend.call(listVersionsRoute, { params: { id: projectId } })).items;
}
