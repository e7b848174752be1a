import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import type { HttpRequest } from "../request/http-request";
import type { MultipartField, RequestBody } from "../request/request-body";
import { escapeMultiline, isAscii, quoteString } from "./string-literals";

/** http.client encodes a str as Latin-1, so other text is passed as UTF-8 bytes. */
function getEncodeSuffix(text: string): string {
  return isAscii(text.replaceAll("\n", "")) ? "" : ".encode()";
}

function formatHeader({ key, value }: KeyValue): string {
  return `        ${quoteString(key)}: ${quoteString(value)}${getEncodeSuffix(value)},`;
}

function formatMultipartField({ key, value, isFile, contentType }: MultipartField): string {
  const literal = quoteString(value);
  const items = isFile ? [literal, `open(${literal}, "rb")`] : ["None", literal];
  if (contentType !== undefined) items.push(quoteString(contentType));
  return `    (${quoteString(key)}, (${items.join(", ")})),`;
}

function listBodyLines(body: RequestBody): string[] {
  switch (body.type) {
    case "text":
      return [
        `body = """${escapeMultiline(body.text, /"(?=""|"?$)/g)}"""${getEncodeSuffix(body.text)}`,
      ];
    case "file":
      return [`body = open(${quoteString(body.fileName)}, "rb")`];
    case "form":
      return [
        "body = [",
        ...body.fields.map(({ key, value }) => `    (${quoteString(key)}, ${quoteString(value)}),`),
        "]",
      ];
    case "multipart":
      return ["body = [", ...body.fields.map(formatMultipartField), "]"];
  }
}

export function generatePythonSnippet({ method, url, headers, body }: HttpRequest): string {
  return [
    "import requests",
    "",
    ...(body ? [...listBodyLines(body), ""] : []),
    `response = requests.${method.toLowerCase()}(`,
    `    ${quoteString(url)},`,
    ...(headers.length > 0 ? ["    headers={", ...headers.map(formatHeader), "    },"] : []),
    ...(body ? [`    ${body.type === "multipart" ? "files" : "data"}=body,`] : []),
    ")",
    "print(response.status_code, response.text)",
  ].join("\n");
}
