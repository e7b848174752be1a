import { sha256 } from "@noble/hashes/sha2.js";

/** SHA-256. Web Crypto works off the main thread, but exists only in a secure context. */
export async function hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  if (!isSecureContext) return sha256(bytes);
  return new Uint8Array(await crypto.subtle.digest("SHA-256", bytes));
}
