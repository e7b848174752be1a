import { inferBodyFormat } from "@taptrail/core/api-docs/request/media-type";
import type { EndpointResponse } from "@taptrail/protocol/entities/endpoint";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";
import { Button, IconButton } from "@/ui/controls/button";
import { Field } from "@/ui/controls/field";
import { TextField } from "@/ui/controls/text-field";
import { Column, Row } from "@/ui/stack";
import { CodeField } from "../code/code-field";
import { CODE_FIELD_PROPS } from "../forms/code-field-props";
import type { EndpointFormValues } from "./endpoint-form-values";

export function OtherResponsesField({
  control,
}: {
  control: Control<EndpointFormValues>;
}): ReactNode {
  const { field, fieldState, formState } = useController({ control, name: "otherResponses" });
  const responses = field.value;

  function renderResponse(response: EndpointResponse, index: number): ReactNode {
    const label = `Response ${index + 1}`;
    const errors = formState.errors.otherResponses?.[index];
    const updateResponse = (patch: Partial<EndpointResponse>): void =>
      field.onChange(
        responses.map((other) => (other === response ? { ...other, ...patch } : other)),
      );
    return (
      <Column key={index} gap={6} style={styles.response}>
        <Row gap={6} style={styles.heading}>
          <Column style={styles.status}>
            <TextField
              {...CODE_FIELD_PROPS}
              label={`${label} status`}
              isLabelHidden
              placeholder="404"
              value={response.status}
              error={errors?.status?.message}
              onChangeText={(status) => updateResponse({ status })}
            />
          </Column>
          <TextField
            fill
            label={`${label} description`}
            isLabelHidden
            placeholder="When it happens"
            lineCount={response.description.includes("\n") ? 2 : 1}
            value={response.description}
            error={errors?.description?.message}
            onChangeText={(description) => updateResponse({ description })}
          />
          <IconButton
            icon={X}
            tone="muted"
            label={`Remove response ${response.status || index + 1}`}
            onPress={() => field.onChange(responses.filter((other) => other !== response))}
          />
        </Row>
        <CodeField
          label={`${label} example`}
          isLabelHidden
          placeholder="Example"
          language={inferBodyFormat(response.example)}
          value={response.example}
          error={errors?.example?.message}
          onChangeText={(example) => updateResponse({ example })}
        />
      </Column>
    );
  }

  return (
    <Field label="Other responses" error={fieldState.error?.message}>
      {responses.map(renderResponse)}
      <Row>
        <Button
          icon={Plus}
          label="Add response"
          onPress={() =>
            field.onChange([...responses, { status: "", description: "", example: "" }])
          }
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  response: { paddingBottom: 8 },
  heading: { alignItems: "flex-start" },
  status: { width: 96 },
});
