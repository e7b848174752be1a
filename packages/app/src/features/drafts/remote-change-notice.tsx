import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { Notice } from "@/ui/states";

/** Shows what a colleague saved to a field while it is being typed in. */
export function RemoteChangeNotice({ text }: { text: string | undefined }): ReactNode {
  if (text === undefined) return null;
  const change = text === "" ? "cleared this" : `changed this to “${text}”`;
  return <Notice tone="warning" icon={Users} message={`Someone else has just ${change}`} />;
}
