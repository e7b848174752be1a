import { once } from "node:events";
import { createServer } from "node:http";
import type { IdentityProvider } from "@taptrail/server/auth/identity-providers";
import escapeHtml from "escape-html";
import {
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from "oauth2-mock-server";
import { listenOnLoopback, LOOPBACK_HOST } from "./listen";

export interface LocalIdentityProvider {
  provider: IdentityProvider;
  /** Emits the events through which a test alters tokens and responses. */
  service: OAuth2Service;
  close(): Promise<void>;
}

function readQuery({ url = "" }: { url?: string }): URLSearchParams {
  return new URL(url, `http://${LOOPBACK_HOST}`).searchParams;
}

/** Submits the authorization request again, with the chosen claims and a `decision`. */
function renderConsentPage(authorizationRequest: URLSearchParams): string {
  const hiddenFields = [...authorizationRequest].map(
    ([name, value]) =>
      `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<link rel="icon" href="data:,">
<title>Local provider</title>
<style>
  body { display: grid; place-items: center; min-height: 90vh; color: #26262b; background: #f2f1ec; font: 16px/1.5 system-ui }
  form { display: grid; gap: 16px; max-width: 320px; padding: 24px; border: 1px solid #dedcd6; border-radius: 12px; background: #fffefc }
  h1, p { margin: 0 } h1 { font-size: 22px; font-weight: 500 } p { color: #55555e }
  [type=text], button { box-sizing: border-box; width: 100%; height: 44px; padding: 0 12px; border: 1px solid #80808b; border-radius: 6px; color: inherit; background: none; font: inherit }
  [value=allow] { border: 0; color: #fff; background: #26262b }
</style>
<form>
  <h1>Local provider</h1>
  <p>An OpenID Connect provider for development. It signs you in as anyone.</p>
  ${hiddenFields.join("")}
  <label>Name <input type="text" name="name" value="Sample Guest"></label>
  <label>Email <input type="text" name="email" value="guest@taptrail.test"></label>
  <label><input type="checkbox" name="verified" checked> The address is verified</label>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Cancel</button>
</form>`;
}

/** Puts the consent page's answers into the redirect and the tokens. */
function applyConsent(service: OAuth2Service): void {
  const claimsByCode = new Map<unknown, object>();
  service.on("beforeAuthorizeRedirect", ({ url }: MutableRedirectUri, request) => {
    const answers = readQuery(request);
    if (answers.get("decision") === "deny") {
      url.searchParams.delete("code");
      url.searchParams.set("error", "access_denied");
      return;
    }
    claimsByCode.set(url.searchParams.get("code"), {
      sub: answers.get("subject") ?? answers.get("email"),
      name: answers.get("name"),
      email: answers.get("email"),
      email_verified: answers.has("verified"),
    });
  });
  service.on("beforeTokenSigning", (token: MutableToken, request: TokenRequestIncomingMessage) => {
    Object.assign(token.payload, claimsByCode.get(request.body.code));
  });
}

/** An OpenID Connect provider on loopback. A fixed `port` keeps its issuer stable across restarts. */
export async function startIdentityProvider(port = 0): Promise<LocalIdentityProvider> {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate("RS256");
  const service = new OAuth2Service(issuer);
  applyConsent(service);

  const httpServer = createServer((request, response) => {
    const query = readQuery(request);
    if (request.url?.startsWith("/authorize") && !query.has("decision"))
      response.setHeader("Content-Type", "text/html").end(renderConsentPage(query));
    else service.requestHandler(request, response);
  });
  issuer.url = `http://${LOOPBACK_HOST}:${await listenOnLoopback(httpServer, port)}`;

  return {
    provider: {
      id: "local",
      label: "Local provider",
      issuer: issuer.url,
      clientId: "taptrail",
      clientSecret: "secret",
    },
    service,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, "close");
    },
  };
}
