import type { HttpRequest } from "../request/http-request";
import { encodeComponent } from "../request/query-string";
import type { MultipartField, RequestBody } from "../request/request-body";
import { encodeLiterals } from "../variables";
import { replaceControlCharacters } from "./string-literals";

/** Linux limits one argument to 128 KiB, and a UTF-16 code unit takes up to three bytes. */
const MAX_ARGUMENT_LENGTH = 40_000;

/** Quotes one word for any POSIX shell. */
function quoteWord(text: string): string {
  const escapedText = text.replaceAll("'", "'\\''");
  return `'${replaceControlCharacters(escapedText, (code) => `'"$(printf '\\${code.toString(8)}')"'`)}'`;
}

/** --form reads ";", "," and a leading "@" or "<" as syntax, except within double quotes. */
function formatFormOption({ key, value, isFile, contentType }: MultipartField): string {
  if (contentType === undefined) return `--form-string ${quoteWord(`${key}=${value}`)}`;
  const content = /^[\w.-]+$/.test(value) ? value : `"${value.replace(/["\\]/g, "\\$&")}"`;
  return `--form ${quoteWord(`${key}=${isFile ? "@" : ""}${content};type=${contentType}`)}`;
}

function listBodyOptions(body: RequestBody): string[] {
  switch (body.type) {
    case "text":
      return [`--data-raw ${quoteWord(body.text)}`];
    case "file":
      return [`--data-binary ${quoteWord(`@${body.fileName}`)}`];
    case "form":
      // --data-urlencode encodes the value only.
      return body.fields.map(
        ({ key, value }) => `--data-urlencode ${quoteWord(`${encodeComponent(key)}=${value}`)}`,
      );
    case "multipart":
      return body.fields.map(formatFormOption);
  }
}

function formatCommand(request: HttpRequest, bodyOptions: string[]): string {
  const { method, headers } = request;
  // fetch and requests encode the braces of an unfilled `{id}` themselves.
  const url = encodeLiterals(request.url, (text) => text.replace(/[{}]/g, encodeURIComponent));
  const words = ["curl"];
  if (/[[\]{}]/.test(url)) words.push("--globoff");
  if (method !== "GET") words.push("-X", method);
  // curl drops "Name:" and sends "Name;" as a header with an empty value.
  const headerOptions = headers.map(
    ({ key, value }) => `-H ${quoteWord(value ? `${key}: ${value}` : `${key};`)}`,
  );
  return [[...words, quoteWord(url)].join(" "), ...headerOptions, ...bodyOptions].join(" \\\n  ");
}

export function generateCurlSnippet(request: HttpRequest): string {
  const { body } = request;
  if (body?.type === "text" && body.text.length > MAX_ARGUMENT_LENGTH) {
    return `printf %s ${quoteWord(body.text)} | ${formatCommand(request, ["--data-binary @-"])}`;
  }
  return formatCommand(request, body ? listBodyOptions(body) : []);
}
