import { CryptoDigestAlgorithm, digest } from "expo-crypto";

/** SHA-256. */
export async function hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
}
