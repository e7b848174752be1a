import { zodResolver } from "@hookform/resolvers/zod";
import type { Draft, DraftSource } from "@taptrail/client/drafts/draft";
import { useEffect } from "react";
import { useForm, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { useStore } from "zustand";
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
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    values: useStore(draft.state, (state) => state.values),
    resetOptions: { keepErrors: true, keepIsSubmitted: true },
  });
  const { subscribe } = form;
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
