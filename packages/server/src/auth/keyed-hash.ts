import { createHmac } from "node:crypto";

/** HMAC-SHA-256, for values that are too guessable to store under a plain hash. */
export function computeKeyedHash(secretKey: string, ...parts: string[]): string {
  return createHmac("sha256", secretKey).update(JSON.stringify(parts)).digest("base64url");
}
