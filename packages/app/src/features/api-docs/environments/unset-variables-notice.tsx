import { listUnsetVariables } from "@taptrail/core/api-docs/request/http-request";
import { formatReference } from "@taptrail/core/api-docs/variables";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import Braces from "lucide-react-native/icons/braces";
import { useState, type ReactNode } from "react";
import { usePermission } from "@/data/page-scope";
import { Button } from "@/ui/controls/button";
import { Notice } from "@/ui/states";
import { EnvironmentEditor, type EnvironmentDraft } from "./environment-editor";
import { useEnvironments } from "./use-environments";

const MAX_LISTED_COUNT = 3;

function describeUnsetVariables(
  names: readonly string[],
  environmentName: string | undefined,
): string {
  const subject =
    names.length > MAX_LISTED_COUNT
      ? `${names.length} variables`
      : names.map(formatReference).join(", ");
  return `${subject} ${names.length === 1 ? "has" : "have"} no value ${environmentName ? `in ${environmentName}` : "yet"}`;
}

/** Names the variables that `endpoint` needs and the selected environment lacks, and offers to define them. */
export function UnsetVariablesNotice({ endpoint }: { endpoint: Endpoint }): ReactNode {
  const { selectedEnvironment, variables } = useEnvironments();
  const canEdit = usePermission("content.write");
  const [draft, setDraft] = useState<EnvironmentDraft | null>(null);
  const names = listUnsetVariables(endpoint, variables);

  function defineVariables(): void {
    setDraft({
      id: selectedEnvironment?.id ?? null,
      name: selectedEnvironment?.name ?? "Default",
      variables,
      suggestedKeys: names,
    });
  }

  return (
    <>
      {names.length > 0 && (
        <Notice
          tone="warning"
          icon={Braces}
          message={describeUnsetVariables(names, selectedEnvironment?.name)}
          action={canEdit && <Button label="Define" onPress={defineVariables} />}
        />
      )}
      {draft && <EnvironmentEditor draft={draft} onClose={() => setDraft(null)} />}
    </>
  );
}
