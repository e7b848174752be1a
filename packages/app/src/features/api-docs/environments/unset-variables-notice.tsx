import { listUnsetVariables } from "@taptrail/core/api-docs/request/http-request";
import { formatReference } from "@taptrail/core/api-docs/variables";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import Braces from "lucide-react-native/icons/braces";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { usePermission } from "@/data/page-scope";
import { generateId } from "@/platform/generate-id";
import { Button } from "@/ui/controls/button";
import { Notice } from "@/ui/states";
import { useEnvironmentEditor } from "./environment-editor";
import { useEnvironments } from "./use-environments";

const MAX_LISTED_COUNT = 3;

function formatNames(names: readonly string[]): string {
  return names.length > MAX_LISTED_COUNT
    ? `${names.length} variables`
    : names.map(formatReference).join(", ");
}

function describeUnsetVariables(
  names: readonly string[],
  environmentName: string | undefined,
): string {
  return `${formatNames(names)} ${names.length === 1 ? "has" : "have"} no value ${environmentName ? `in ${environmentName}` : "yet"}`;
}

/** Names the variables that `endpoint` needs and the selected environment lacks, and offers to define them. */
export function UnsetVariablesNotice({ endpoint }: { endpoint: Endpoint }): ReactNode {
  const { selectedEnvironment, variables } = useEnvironments();
  const canEdit = usePermission("content.write");
  const openEditor = useEnvironmentEditor();
  const unsetNames = listUnsetVariables(endpoint, variables);
  const secretKeys = selectedEnvironment?.secretKeys ?? [];
  const hiddenNames = canEdit ? [] : unsetNames.filter((name) => secretKeys.includes(name));
  const names = unsetNames.filter((name) => !hiddenNames.includes(name));

  function defineVariables(): void {
    openEditor({
      id: selectedEnvironment?.id ?? generateId(),
      isNew: !selectedEnvironment,
      defaultName: "Default",
      suggestions: names.map((key) => ({ key })),
    });
  }

  return (
    <>
      {names.length > 0 && (
        <Notice
          tone="warning"
          icon={Braces}
          message={describeUnsetVariables(names, selectedEnvironment?.name)}
          action={canEdit && <Button variant="ghost" label="Define" onPress={defineVariables} />}
        />
      )}
      {hiddenNames.length > 0 && (
        <Notice icon={Lock} message={`Only editors can see ${formatNames(hiddenNames)}`} />
      )}
    </>
  );
}
