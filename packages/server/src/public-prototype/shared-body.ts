import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import type { Response } from "express";

/** The default, 11, takes seconds per megabyte. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };
const ENCODINGS_BY_PREFERENCE = ["br", "gzip"] as const;

/** A response body in each content encoding. Responses reference these buffers and copy nothing. */
export type SharedBody = Record<"identity" | "br" | "gzip", Buffer>;

export async function createSharedBody(text: string): Promise<SharedBody> {
  const identity = Buffer.from(text);
  const [brotliBytes, gzipBytes] = await Promise.all([
    promisify(brotliCompress)(identity, BROTLI_OPTIONS),
    promisify(gzip)(identity),
  ]);
  return { identity, br: brotliBytes, gzip: gzipBytes };
}

export function measureSharedBody(body: SharedBody): number {
  return body.identity.length + body.br.length + body.gzip.length;
}

export function sendSharedBody(response: Response, type: "json" | "html", body: SharedBody): void {
  const encoding = ENCODINGS_BY_PREFERENCE.find((name) => response.req.acceptsEncodings(name));
  if (encoding) response.set("Content-Encoding", encoding);
  // The compression middleware would otherwise deflate a copy for each request.
  else response.set("Cache-Control", "no-store, no-transform");
  response.vary("Accept-Encoding").type(type);
  response.send(body[encoding ?? "identity"]);
}
