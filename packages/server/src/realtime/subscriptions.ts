import { eq, inArray } from "drizzle-orm";
import { authTokens } from "../auth/tables";
import { projects } from "../content/tables";
import type { Database } from "../database/connection";
import { memberships, orgs } from "../orgs/tables";

/** Document versions by org id, then by scope id. */
export type OrgVersions = Record<string, Record<string, number>>;

async function readOrgVersions(database: Database, orgIds: string[]): Promise<OrgVersions> {
  const rows = await database
    .select({ orgId: orgs.id, scopeId: orgs.id, version: orgs.documentVersion })
    .from(orgs)
    .where(inArray(orgs.id, orgIds))
    .unionAll(
      database
        .select({ orgId: projects.orgId, scopeId: projects.id, version: projects.version })
        .from(projects)
        .where(inArray(projects.orgId, orgIds)),
    );
  const versions: OrgVersions = {};
  for (const { orgId, scopeId, version } of rows) (versions[orgId] ??= {})[scopeId] = version;
  return versions;
}

/** The versions that each of `tokenIds` may see. A revoked token has no entry. */
export async function readSubscriptions(
  database: Database,
  tokenIds: string[],
): Promise<Map<string, OrgVersions>> {
  const grants = await database
    .select({ tokenId: authTokens.id, orgId: memberships.orgId })
    .from(authTokens)
    .leftJoin(memberships, eq(memberships.userId, authTokens.userId))
    .where(inArray(authTokens.id, tokenIds));
  const orgVersions = await readOrgVersions(database, [
    ...new Set(grants.flatMap((grant) => grant.orgId ?? [])),
  ]);
  const subscriptions = new Map<string, OrgVersions>();
  for (const { tokenId, orgId } of grants) {
    const versions = subscriptions.get(tokenId) ?? {};
    if (orgId !== null) versions[orgId] = orgVersions[orgId] ?? {};
    subscriptions.set(tokenId, versions);
  }
  return subscriptions;
}
