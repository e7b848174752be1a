import type { ReactNode } from "react";
import { Column } from "../stack";
import { Text } from "../text";

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  fill?: boolean;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6} fill={fill}>
      {!isLabelHidden && (
        <Text size="small" tone="muted" font="medium">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" size="small" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text size="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
