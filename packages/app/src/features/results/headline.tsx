import type { ReactNode } from "react";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

export function Headline({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactNode {
  return (
    <Column gap={4}>
      <Text role="heading" aria-level={2} size="heading">
        {title}
      </Text>
      <Text tone="muted">{description}</Text>
    </Column>
  );
}
