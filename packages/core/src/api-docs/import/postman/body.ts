import { formatFileMarker } from "../../request/file-marker";
import { formatFormFields } from "../../request/form-fields";
import { inferBodyFormat, type BodyFormat } from "../../request/media-type";
import { lenientRecordSchema, lenientTextSchema } from "../lenient-schemas";
import { replaceJsonSecrets, type SecretFilter } from "../secrets";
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
    .map(({ key, value, type, src }) =>
      type === "file" ? { key, value: formatFileMarker(src) } : secrets.redactEntry({ key, value }),
    );
  return formatFormFields(fields);
}

/** `variables` is JSON text that may hold unquoted `{{references}}`, so it is not parsed. */
function formatGraphqlBody({ query, variables }: Record<string, unknown>): string {
  const queryText = JSON.stringify(lenientTextSchema.parse(query));
  const variablesText = lenientTextSchema.parse(variables).trim() || "{}";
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
      return {
        format: isDeclared ? language : inferBodyFormat(body.raw),
        text: replaceJsonSecrets(body.raw, (member) => secrets.redactEntry(member).value),
      };
    }
  }
}
