import { randomUUID } from "node:crypto";
import { sendRequest, type TestMember } from "./accounts";

export function buildComment(screenId: string, fields = {}) {
  return { id: randomUUID(), screenId, x: 0.5, y: 0.25, text: "Make this larger", ...fields };
}

export function buildReply(text = "Done") {
  return { id: randomUUID(), text };
}

export async function createCommentLink(member: TestMember, projectId: string, fields = {}) {
  const body = { projectId, commentsEnabled: true, ...fields };
  return (await member.request("POST", "/share-links", body)).body;
}

export async function postComment(member: TestMember, screenId: string, fields = {}) {
  return (await member.request("POST", "/comments", buildComment(screenId, fields))).body;
}

export async function listThreads(member: TestMember, projectId: string) {
  return (await member.request("GET", `/projects/${projectId}/comments`)).body.items;
}

/** A browser that comments on one link, with its own visitor key. */
export function createCommenter(link: { url: string }, authorName = "Test Visitor") {
  const headers = { "Visitor-Key": randomUUID() };
  const request = (method: string, path = "", body?: object) =>
    sendRequest(link.url, method, `/comments${path}`, body && { authorName, ...body }, headers);
  return {
    request,
    postComment: async (screenId: string, fields = {}) =>
      (await request("POST", "", buildComment(screenId, fields))).body,
    listThreads: async () => (await request("GET")).body.items,
  };
}
