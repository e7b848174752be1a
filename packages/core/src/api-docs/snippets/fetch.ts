import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import type { HttpRequest } from "../request/http-request";
import type { MultipartField, RequestBody } from "../request/request-body";
import { escapeMultiline, isAscii, quoteString } from "./string-literals";

const FILE_IMPORT = ['import { openAsBlob } from "node:fs";', ""];

/** fetch takes a header value as one character per byte. */
function formatHeader({ key, value }: KeyValue): string {
  const literal = quoteString(value);
  const expression = isAscii(value)
    ? literal
    : `String.fromCharCode(...new TextEncoder().encode(${literal}))`;
  return `    ${quoteString(key)}: ${expression},`;
}

function formatPart({ value, isFile, contentType }: KeyValue & Partial<MultipartField>): string {
  const literal = quoteString(value);
  if (contentType === undefined) return literal;
  const options = `{ type: ${quoteString(contentType)} }`;
  // Without the empty file name, a server would receive a file called "blob".
  return isFile
    ? `await openAsBlob(${literal}, ${options}), ${literal}`
    : `new Blob([${literal}], ${options}), ""`;
}

function formatAppend(field: KeyValue): string {
  return `body.append(${quoteString(field.key)}, ${formatPart(field)});`;
}

function listBodyLines(body: RequestBody): string[] {
  switch (body.type) {
    case "text":
      // Text and not an object literal, which would round long integers.
      return [`const body = \`${escapeMultiline(body.text, /`|\$(?=\{)/g)}\`;`];
    case "file":
      return [...FILE_IMPORT, `const body = await openAsBlob(${quoteString(body.fileName)});`];
    case "form":
      return ["const body = new URLSearchParams();", ...body.fields.map(formatAppend)];
    case "multipart":
      return [
        ...(body.fields.some((field) => field.isFile) ? FILE_IMPORT : []),
        "const body = new FormData();",
        ...body.fields.map(formatAppend),
      ];
  }
}

export function generateFetchSnippet({ method, url, headers, body }: HttpRequest): string {
  return [
    ...(body ? [...listBodyLines(body), ""] : []),
    `const response = await fetch(${quoteString(url)}, {`,
    `  method: "${method}",`,
    ...(headers.length > 0 ? ["  headers: {", ...headers.map(formatHeader), "  },"] : []),
    ...(body ? ["  body,"] : []),
    "});",
    "console.log(response.status, await response.text());",
  ].join("\n");
}
