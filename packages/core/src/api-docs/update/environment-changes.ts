import type { Environment, Variables } from "@taptrail/protocol/entities/environment";
import { BASE_VARIABLE, findVariable, SECRET_MASK } from "../variables";
import { ThreeWayMerge, type OfferedChange, type Parts } from "./three-way";

export const getVariablePartId = (key: string): string => `variable ${key}`;

export function listVariableParts(variables: Variables): Parts {
  return new Map(Object.entries(variables).map(([key, value]) => [getVariablePartId(key), value]));
}

/** A file offers only values. It never empties a variable, because its secrets are imported empty. */
export function compareEnvironment(
  { variables, secretKeys, importState }: Environment,
  fileVariables: Variables,
): { merge: ThreeWayMerge; changes: OfferedChange[] } {
  const merge = new ThreeWayMerge(
    listVariableParts(variables),
    listVariableParts(fileVariables),
    importState,
  );
  const changes = Object.entries(fileVariables).flatMap(([key, fileText]) => {
    const partIds = [getVariablePartId(key)];
    const value = findVariable(variables, key);
    if (value === undefined || fileText === "" || !merge.isOffered(partIds)) return [];
    return {
      partIds,
      label: key === BASE_VARIABLE ? "Server" : key,
      currentText: value && secretKeys.includes(key) ? SECRET_MASK : value,
      fileText,
      isConflict: value !== "" && merge.isEdited(partIds),
    };
  });
  return { merge, changes };
}
