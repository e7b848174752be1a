import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer, type IncomingMessage } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { buildHttpRequest } from "@taptrail/core/api-docs/request/http-request";
import { generateCurlSnippet } from "@taptrail/core/api-docs/snippets/curl";
import { generateFetchSnippet } from "@taptrail/core/api-docs/snippets/fetch";
import { generatePythonSnippet } from "@taptrail/core/api-docs/snippets/python";
import { DEFAULT_ENDPOINT_FIELDS } from "@taptrail/protocol/entities/endpoint";
import { listenOnLoopback } from "../../dev/listen";

const CLIENTS = [
  { name: "curl", command: "sh", fileName: "snippet.sh", generateSnippet: generateCurlSnippet },
  {
    name: "fetch",
    command: process.execPath,
    fileName: "snippet.mjs",
    generateSnippet: generateFetchSnippet,
  },
  {
    name: "python",
    command: "python3",
    fileName: "snippet.py",
    generateSnippet: generatePythonSnippet,
  },
];

async function decodeBody(bytes: Buffer, contentType: string) {
  if (!contentType.includes("form")) return String(bytes);
  const form = await new Response(bytes, { headers: { "Content-Type": contentType } }).formData();
  return Promise.all(
    [...form].map(async ([key, value]) => [
      key,
      typeof value === "string" ? value : { name: value.name, content: await value.text() },
    ]),
  );
}

/** What a server sees of a request, without the headers that each client adds itself. `?verbatim` asks for the undecoded parts. */
async function decodeRequest(request: IncomingMessage) {
  const url = new URL(request.url!, "http://echo.invalid");
  const contentType = request.headers["content-type"] ?? "";
  const customHeaders = Object.entries(request.headers)
    .filter(([name]) => name.startsWith("x-"))
    .map(([name, value]) => [name, String(Buffer.from(String(value), "latin1"))]);
  const bytes = await buffer(request);
  if (url.searchParams.has("verbatim")) {
    const partHeaders = String(bytes).match(/^Content-(?:Disposition|Type): [^\r]*/gm) ?? [];
    return { url: request.url, authorization: request.headers.authorization, partHeaders };
  }
  return {
    method: request.method,
    segments: url.pathname.split("/").slice(1).map(decodeURIComponent),
    query: [...url.searchParams],
    headers: Object.fromEntries(customHeaders),
    mediaType: contentType.split(";")[0],
    body: await decodeBody(bytes, contentType),
  };
}

/** Runs generated snippets in a temporary directory, with `base` set to a loopback echo server. */
export async function startSnippetRunner() {
  const directory = await mkdtemp(join(tmpdir(), "taptrail-snippets-"));
  const server = createServer(async (request, response) => {
    const echo = await decodeRequest(request).catch((error) => ({ error: String(error) }));
    response.end(Buffer.from(JSON.stringify(echo)).toString("base64"));
  });
  const base = `http://127.0.0.1:${await listenOnLoopback(server)}`;

  async function runSnippet({ name, command, fileName, generateSnippet }, request) {
    await writeFile(join(directory, fileName), generateSnippet(request));
    const options = { cwd: directory, env: { ...process.env, no_proxy: "*" }, maxBuffer: 2 ** 24 };
    const { stdout } = await promisify(execFile)(command, [fileName], options);
    return [name, JSON.parse(String(Buffer.from(stdout.replace(/^200 /, ""), "base64")))];
  }

  return {
    directory,
    base,
    /** Resolves with what the server received from each client. */
    async runSnippets(fields: object, variables = {}) {
      const request = buildHttpRequest(
        { ...DEFAULT_ENDPOINT_FIELDS, path: "/echo", ...fields },
        { base, ...variables },
      );
      return Object.fromEntries(
        await Promise.all(CLIENTS.map((client) => runSnippet(client, request))),
      );
    },
    async close() {
      server.close();
      await rm(directory, { recursive: true });
    },
  };
}
