import { createHash } from "node:crypto";

export { randomUUID } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "sha256" };
export const CryptoEncoding = { HEX: "hex", BASE64: "base64" };

export async function digest(algorithm, data) {
  return Uint8Array.from(createHash(algorithm).update(new Uint8Array(data)).digest()).buffer;
}

export async function digestStringAsync(algorithm, text, { encoding = "hex" } = {}) {
  return createHash(algorithm).update(text).digest(encoding);
}
