/** The field groups that the feed names. Others, such as `sourceName`, change only beside these. */
const FIELD_LABELS: Record<string, string> = {
  name: "name",
  title: "title",
  parentId: "folder",
  folderId: "folder",
  sectionId: "section",
  afterId: "order",
  startScreenId: "start screen",
  viewport: "viewport",
  image: "image",
  hotspots: "hotspots",
  headerPx: "header",
  footerPx: "footer",
  timer: "timer",
  isLoading: "loading setting",
  rect: "position",
  target: "target",
  transition: "transition",
  durationMs: "duration",
  keepScroll: "scroll setting",
  isOverlay: "overlay setting",
  sharedId: "sharing",
  anchor: "anchor",
  task: "task",
  goalScreenId: "goal screen",
  voiceEnabled: "voice setting",
  showHints: "hint setting",
  method: "method",
  path: "path",
  server: "server",
  summary: "summary",
  tag: "tag",
  headers: "headers",
  params: "parameters",
  bodyExample: "body example",
  responseExample: "response example",
  pins: "pins",
  hotspotId: "hotspot",
  sequence: "order",
  variables: "variables",
};

/** The distinct labels of `fields`, in the order of the table above. */
export function listFieldLabels(fields: readonly string[]): string[] {
  const entries = Object.entries(FIELD_LABELS).filter(([field]) => fields.includes(field));
  return [...new Set(entries.map(([, label]) => label))];
}
