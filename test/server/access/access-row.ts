import type { TestMember } from "../../support/accounts";
import type { TestServer } from "../../support/test-server";

export const ACTORS = ["admin", "editor", "viewer", "invited", "outsider", "anonymous"] as const;

export type Actor = (typeof ACTORS)[number];

export const EVERYONE: Actor[] = [...ACTORS];
export const SIGNED_IN: Actor[] = ["admin", "editor", "viewer", "invited", "outsider"];
export const MEMBERS: Actor[] = ["admin", "editor", "viewer"];
export const EDITORS: Actor[] = ["admin", "editor"];
export const ADMINS: Actor[] = ["admin"];

export interface AccessFixture {
  server: TestServer;
  /** An admin of the org who is never the actor. Use it to create what the request needs. */
  owner: TestMember;
  /** A new project for each request, with one screen whose image is uploaded. */
  projectId: string;
  screenId: string;
  imageKey: string;
}

export interface AccessRequest {
  path: string;
  body?: unknown;
}

/** Each `*.rows.ts` file in this directory exports `rows: AccessRow[]`. */
export interface AccessRow {
  /** The method and path pattern, such as "GET /projects/:id". */
  route: string;
  /** These get a status below 400, or `allowedStatus`. All others get 401, 403 or 404. */
  allowed: Actor[];
  /** For a route whose success would break later rows: the status of a harmless invalid request. */
  allowedStatus?: number;
  /** True gives each use of the row an org of its own. */
  deletesOrg?: boolean;
  /** True gives each use of the row a caller of its own. */
  signsOut?: boolean;
  buildRequest(fixture: AccessFixture): AccessRequest | Promise<AccessRequest>;
}
