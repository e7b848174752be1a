import type { ActivityEvent, ActivityObjectType, ActivityVerb } from "@taptrail/protocol/activity";
import { ROLE_TEXT } from "../accounts/role-text";
import { formatCount, joinWords } from "../text/format";
import { describeConflict } from "./conflict-text";
import { listFieldLabels } from "./field-labels";

const MOVE_FIELDS = ["afterId", "sectionId", "folderId", "parentId"];
const NAME_FIELDS = ["name", "title"];

/** Plain words, or a name to emphasise. Parts are joined by spaces. */
export type SentencePart = string | { name: string };

export interface ActivitySentence {
  parts: SentencePart[];
  /** A second line with the particulars. */
  note?: string;
}

function getNoun(objectType: ActivityObjectType): string {
  return objectType === "org" ? "organisation" : objectType.replace("-", " ");
}

/** "the screen Home", "3 screens" or "a share link". */
function nameObject({ objectType, objectName, objectCount }: ActivityEvent): SentencePart[] {
  const noun = getNoun(objectType);
  if (objectCount > 1) return [{ name: formatCount(objectCount, noun) }];
  return objectName ? [`the ${noun}`, { name: objectName }] : [`a ${noun}`];
}

function nameProject({ objectType, project }: ActivityEvent, preposition: string): SentencePart[] {
  if (!project || objectType === "project") return [];
  return [objectType === "share-link" ? "for" : preposition, { name: project.name }];
}

function nameMember({ objectName }: ActivityEvent): SentencePart {
  return objectName ? { name: objectName } : "someone";
}

function nameRole({ details }: ActivityEvent): string {
  return details.role ? ROLE_TEXT[details.role].phrase : "a member";
}

function describeAction(
  event: ActivityEvent,
  action: string,
  preposition = "in",
): ActivitySentence {
  return { parts: [action, ...nameObject(event), ...nameProject(event, preposition)] };
}

function describeUpdate(event: ActivityEvent): ActivitySentence {
  const { fields, objectName, objectCount } = event;
  const { previousName = objectName, isReportShared } = event.details;
  if (isReportShared !== undefined)
    return describeAction(event, `${isReportShared ? "shared" : "revoked"} the report of`);
  const otherFields = fields.filter((field) => !NAME_FIELDS.includes(field));
  const isRenamed =
    objectCount === 1 && previousName !== objectName && otherFields.length < fields.length;
  if (isRenamed && otherFields.length === 0) {
    const previousObject = nameObject({ ...event, objectName: previousName });
    return {
      parts: [
        "renamed",
        ...previousObject,
        "to",
        { name: objectName },
        ...nameProject(event, "in"),
      ],
    };
  }
  if (fields.length > 0 && fields.every((field) => MOVE_FIELDS.includes(field)))
    return describeAction(event, "moved");

  const labels = listFieldLabels(isRenamed ? otherFields : fields);
  const notes = [
    isRenamed && `Renamed from “${previousName}”`,
    labels.length > 0 && `Changed the ${joinWords(labels)}`,
  ];
  return {
    ...describeAction(event, "edited"),
    note: notes.filter(Boolean).join(" · ") || undefined,
  };
}

function describeOverwrite(event: ActivityEvent): ActivitySentence {
  const { conflict } = event.details;
  if (!conflict) return describeAction(event, "overwrote another change to");
  const [label = "setting"] = listFieldLabels([conflict.field]);
  const owner = conflict.entity === event.objectType ? "of" : `of a ${conflict.entity} on`;
  return {
    ...describeAction(event, `overwrote another change to the ${label} ${owner}`),
    note: describeConflict(conflict),
  };
}

const PREDICATES: Record<ActivityVerb, (event: ActivityEvent) => ActivitySentence> = {
  created: (event) =>
    ["screen", "section", "endpoint"].includes(event.objectType)
      ? describeAction(event, "added", "to")
      : describeAction(event, "created"),
  updated: describeUpdate,
  deleted: (event) => describeAction(event, "deleted", "from"),
  restored: (event) => describeAction(event, "restored"),
  "version-restored": ({ project }) => ({
    parts: ["restored from a version of", project ? { name: project.name } : "a project"],
  }),
  conflict: describeOverwrite,
  commented: (event) => describeAction(event, "commented on"),
  "visitor-commented": (event) => describeAction(event, "commented on"),
  revoked: (event) => describeAction(event, "revoked"),
  "password-set": (event) => describeAction(event, "set a password on"),
  "password-removed": (event) => describeAction(event, "removed the password from"),
  published: (event) => describeAction(event, "published"),
  closed: (event) => describeAction(event, "closed"),
  "session-deleted": (event) => describeAction(event, "deleted a participant's session from"),
  imported: ({ details: { endpointCount = 0 }, objectName }) => ({
    parts: [
      "imported",
      { name: formatCount(endpointCount, "endpoint") },
      "into",
      { name: objectName },
    ],
  }),
  invited: (event) => ({ parts: ["invited", nameMember(event), `as ${nameRole(event)}`] }),
  withdrawn: () => ({ parts: ["withdrew an invitation"] }),
  declined: (event) => ({ parts: [`declined an invitation to join as ${nameRole(event)}`] }),
  joined: (event) => ({ parts: [`joined as ${nameRole(event)}`] }),
  "role-changed": (event) => ({ parts: ["made", nameMember(event), nameRole(event)] }),
  removed: (event) => ({ parts: ["removed", nameMember(event), "from the organisation"] }),
  left: () => ({ parts: ["left the organisation"] }),
};

const UNNAMED_ACTORS: Partial<Record<ActivityVerb, string>> = {
  declined: "Someone",
  "visitor-commented": "A visitor",
};

export function describeActivity(event: ActivityEvent): ActivitySentence {
  const predicate = PREDICATES[event.verb](event);
  const unnamedActor = UNNAMED_ACTORS[event.verb] ?? "A former member";
  return {
    ...predicate,
    parts: [{ name: event.actorName ?? unnamedActor }, ...predicate.parts],
  };
}

export function joinSentence(parts: SentencePart[]): string {
  return parts.map((part) => (typeof part === "string" ? part : part.name)).join(" ");
}
