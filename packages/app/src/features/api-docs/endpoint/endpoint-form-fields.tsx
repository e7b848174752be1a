import {
  getContentType,
  getMediaTypeFormat,
  inferBodyFormat,
  type BodyFormat,
} from "@taptrail/core/api-docs/request/media-type";
import { listPathParamNames } from "@taptrail/core/api-docs/request/params";
import { HTTP_METHODS } from "@taptrail/protocol/entities/endpoint";
import type { ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Field } from "@/ui/controls/field";
import { FormField } from "@/ui/controls/form-field";
import { Select } from "@/ui/controls/select";
import { Switch } from "@/ui/controls/switch";
import { Row } from "@/ui/stack";
import { CodeField } from "../code/code-field";
import { CODE_FIELD_PROPS } from "../forms/code-field-props";
import { EntryRow } from "../forms/entry-row";
import { KeyValueField } from "../forms/key-value-field";
import type { EndpointFormValues } from "./endpoint-form-values";
import { OtherResponsesField } from "./other-responses-field";

const METHOD_OPTIONS = HTTP_METHODS.map((method) => ({ value: method, label: method }));
const OPTIONAL_ENTRY_HINT = "One with no value is documented, but left out of snippets.";
const BODY_HINTS: Partial<Record<BodyFormat, string>> = {
  form: "Write one name=value on each line.",
  multipart: "Write one name=value on each line, and a file as name=<file:photo.png>.",
};

interface ControlProps {
  control: Control<EndpointFormValues>;
}

function MethodField({ control }: ControlProps): ReactNode {
  const { field } = useController({ control, name: "method" });
  return (
    <View style={styles.method}>
      <Field label="Method">
        <Select
          label="Method"
          options={METHOD_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
    </View>
  );
}

function DeprecatedField({ control }: ControlProps): ReactNode {
  const { field } = useController({ control, name: "isDeprecated" });
  return <Switch label="Deprecated" value={field.value} onChange={field.onChange} />;
}

/** One field for each placeholder in the path. */
function PathParamFields({ control }: ControlProps): ReactNode {
  const names = listPathParamNames(useWatch({ control, name: "path" }));
  const { field, formState } = useController({ control, name: "pathParams" });
  if (names.length === 0) return null;
  return (
    <Field label="Path params">
      {names.map((key) => {
        const index = field.value.findIndex((entry) => entry.key === key);
        const entry = field.value[index] ?? { key, value: "" };
        const errors = formState.errors.pathParams?.[index];
        return (
          <EntryRow
            key={key}
            entry={entry}
            kind="documented"
            label={`Path param ${key}`}
            valueError={errors?.value?.message}
            descriptionError={errors?.description?.message}
            onChange={(patch) =>
              field.onChange([
                ...field.value.filter((other) => other !== entry),
                { ...entry, ...patch },
              ])
            }
          />
        );
      })}
    </Field>
  );
}

function ExampleFields({ control }: ControlProps): ReactNode {
  const headers = useWatch({ control, name: "headers" });
  const body = useController({ control, name: "bodyExample" });
  const response = useController({ control, name: "responseExample" });
  const bodyFormat = getMediaTypeFormat(getContentType({ headers, bodyExample: body.field.value }));
  return (
    <>
      <CodeField
        label="Body example"
        language={bodyFormat}
        hint={BODY_HINTS[bodyFormat]}
        error={body.fieldState.error?.message}
        value={body.field.value}
        onChangeText={body.field.onChange}
      />
      <CodeField
        label="Response example"
        language={inferBodyFormat(response.field.value)}
        error={response.fieldState.error?.message}
        value={response.field.value}
        onChangeText={response.field.onChange}
      />
    </>
  );
}

export function EndpointFormFields({
  control,
  isNew,
}: ControlProps & { isNew: boolean }): ReactNode {
  return (
    <>
      <Row style={styles.fieldRow}>
        <MethodField control={control} />
        <FormField
          {...CODE_FIELD_PROPS}
          fill
          control={control}
          name="path"
          label="Path"
          placeholder="/orders/{id}"
          autoFocus={isNew}
        />
      </Row>
      <FormField
        control={control}
        name="summary"
        label="Summary"
        placeholder="What this endpoint does"
      />
      <FormField
        control={control}
        name="description"
        label="Description"
        placeholder="Markdown"
        lineCount={3}
      />
      <Row style={styles.fieldRow}>
        <FormField fill control={control} name="tag" label="Tag" placeholder="Orders" />
        <FormField
          {...CODE_FIELD_PROPS}
          fill
          control={control}
          name="server"
          label="Server (optional)"
          placeholder="{{base}}"
        />
      </Row>
      <PathParamFields control={control} />
      <KeyValueField
        control={control}
        name="queryParams"
        noun="Query param"
        hint={OPTIONAL_ENTRY_HINT}
      />
      <KeyValueField
        control={control}
        name="headers"
        noun="Header"
        hint="Write a variable as {{name}}."
      />
      <ExampleFields control={control} />
      <FormField
        {...CODE_FIELD_PROPS}
        control={control}
        name="responseStatus"
        label="Response status"
        placeholder="200"
      />
      <OtherResponsesField control={control} />
      <DeprecatedField control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: { alignItems: "flex-start" },
  method: { minWidth: 104 },
});
