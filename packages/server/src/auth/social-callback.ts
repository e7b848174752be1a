import { promisify } from "node:util";
import { NATIVE_SOCIAL_RETURN_URL, SOCIAL_RETURN_PATH } from "@taptrail/protocol/routes/auth";
import { text, type Request, type Response } from "express";
import { randomState } from "openid-client";

const parseFormBody = promisify(text({ type: "urlencoded", limit: "8kb" }));

export type ClientPlatform = "web" | "native";

/** The prefix tells the redirect URI which client to return to. */
export function generateState(platform: ClientPlatform): string {
  return `${platform}.${randomState()}`;
}

/** The body of a `form_post` response, which has the syntax of a query. */
export async function readCallbackForm(request: Request, response: Response): Promise<string> {
  await parseFormBody(request, response);
  return typeof request.body === "string" ? request.body : "";
}

/** The query travels as base64url, because the app's router does not preserve percent-encoding. */
export function buildReturnUrl(publicUrl: string, callbackQuery: string): string {
  const isNative = new URLSearchParams(callbackQuery).get("state")?.startsWith("native.");
  const pageUrl = isNative ? NATIVE_SOCIAL_RETURN_URL : publicUrl + SOCIAL_RETURN_PATH;
  return `${pageUrl}?providerResponse=${Buffer.from(callbackQuery).toString("base64url")}`;
}

export function decodeCallbackQuery(providerResponse: string): string {
  return Buffer.from(providerResponse, "base64url").toString();
}
