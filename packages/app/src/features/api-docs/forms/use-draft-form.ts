import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { Draft, DraftSource } from "@taptrail/client/drafts/draft";
import { useEffect, useState } from "react";
import { useForm, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { useDraft } from "@/features/drafts/use-draft";

interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  draft: Draft<Values>;
}

/** A form whose values live in a draft. A field that was not typed in follows the document. */
export function useDraftForm<Values extends FieldValues>(
  source: Omit<DraftSource<Values>, "isAutosaved">,
  schema: z.ZodType<Values, Values>,
): DraftForm<Values> {
  const draft = useDraft({ ...source, isAutosaved: false });
  const [initialValues] = useState(draft.state.getState().values);
  const form = useForm<Values>({ resolver: standardSchemaResolver(schema), values: initialValues });
  const { getValues, reset, subscribe } = form;
  useEffect(
    () =>
      draft.state.subscribe(({ values }) => {
        // A reset cancels a submit that is under way, so the form's own changes must not cause one.
        if (JSON.stringify(values) !== JSON.stringify(getValues()))
          reset(values, { keepErrors: true, keepFieldsRef: true, keepIsSubmitted: true });
      }),
    [draft, getValues, reset],
  );
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // A reset has no `name`. Its values came from the draft, and may be outdated by now.
        callback: ({ name, values }) => name !== undefined && draft.setValues(values),
      }),
    [subscribe, draft],
  );
  return { form, draft };
}
