import { stringify } from "lossless-json";
import { formatFileMarker } from "../../request/file-marker";
import { formatFormFields } from "../../request/form-fields";
import { removeJsonComments } from "../../request/json-comments";
import { inferBodyFormat, type BodyFormat } from "../../request/media-type";
import { appendPartType } from "../../request/part-type";
import type { SecretFilter } from "../../secrets/secret-filter";
import { isRecord, lenientRecordSchema, lenientTextSchema } from "../lenient-schemas";
import { bodySchema, type PostmanEntry } from "./schemas";

export interface PostmanBodyExample {
  format: BodyFormat;
  text: string;
  /** True when the body was entered as fields and not as raw text. */
  isForm?: boolean;
}

function formatFields(entries: readonly PostmanEntry[], secrets: SecretFilter): string {
  const fields = entries
    .filter(({ key, disabled }) => key !== "" && !disabled)
    .map(({ key, value, type, src, contentType }) => {
      const content =
        type === "file" ? formatFileMarker(src) : secrets.redactValue({ key, value }, "data");
      return { key, value: appendPartType(content, contentType) };
    });
  return formatFormFields(fields);
}

/** `variables` is JSON text that may hold unquoted `{{references}}`, so it is not parsed. */
function formatGraphqlBody({ query, variables }: Record<string, unknown>): string {
  const queryText = JSON.stringify(lenientTextSchema.parse(query));
  const variablesText =
    removeJsonComments(
      lenientTextSchema.parse(isRecord(variables) ? stringify(variables) : variables),
    ).trim() || "{}";
  return `{\n  "query": ${queryText},\n  "variables": ${variablesText.replaceAll("\n", "\n  ")}\n}`;
}

export function readPostmanBody(
  data: Record<string, unknown>,
  secrets: SecretFilter,
): PostmanBodyExample {
  const body = bodySchema.parse(data);
  if (body.disabled) return { format: "text", text: "" };
  switch (body.mode) {
    case "urlencoded":
      return { format: "form", text: formatFields(body.urlencoded, secrets), isForm: true };
    case "formdata":
      return { format: "multipart", text: formatFields(body.formdata, secrets), isForm: true };
    case "file":
      return { format: "binary", text: formatFileMarker(lenientTextSchema.parse(body.file.src)) };
    case "graphql":
      return { format: "json", text: formatGraphqlBody(body.graphql) };
    default: {
      const { language } = lenientRecordSchema.parse(body.options.raw);
      const isDeclared = language === "json" || language === "xml" || language === "text";
      const uncommentedText = removeJsonComments(body.raw);
      const isJson = isDeclared ? language === "json" : inferBodyFormat(uncommentedText) === "json";
      const text = isJson ? uncommentedText : body.raw;
      return {
        format: isDeclared ? language : inferBodyFormat(text),
        text,
      };
    }
  }
}
