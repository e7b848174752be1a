import { v4 } from "uuid";

/** `crypto.randomUUID` exists only in a secure context; uuid also works on plain http. */
export function generateId(): string {
  return v4();
}
