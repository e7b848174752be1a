import { getScreenCommentsPath } from "@taptrail/core/comments/threads";

/** The app's page URLs. They use singular nouns, so they never collide with the REST resources. */
export const paths = {
  signIn: "/sign-in",
  orgPicker: "/org",
  settings: "/settings",
  deleteData: "/settings/delete-data",
  projects: (orgId: string): string => `/org/${orgId}`,
  folder: (orgId: string, folderId: string): string => `/org/${orgId}/folder/${folderId}`,
  deletedProjects: (orgId: string): string => `/org/${orgId}/deleted`,
  activity: (orgId: string): string => `/org/${orgId}/activity`,
  members: (orgId: string): string => `/org/${orgId}/members`,
  project: (projectId: string): string => `/project/${projectId}`,
  editor: (projectId: string, screenId: string, hotspotId?: string): string =>
    `/project/${projectId}/screen/${screenId}${hotspotId ? `?hotspot=${hotspotId}` : ""}`,
  timer: (projectId: string, screenId: string): string =>
    `/project/${projectId}/screen/${screenId}?timer=1`,
  play: (projectId: string, screenId?: string): string =>
    `/project/${projectId}/play${screenId ? `?from=${screenId}` : ""}`,
  playVersion: (projectId: string, versionId: string): string =>
    `/project/${projectId}/play?version=${versionId}`,
  history: (projectId: string): string => `/project/${projectId}/history`,
  /** With no `versionId`, compares the version from before the user's latest update. */
  compare: (projectId: string, versionId?: string): string =>
    `/project/${projectId}/history/compare${versionId ? `?from=${versionId}` : ""}`,
  comments: (projectId: string): string => `/project/${projectId}/comments`,
  screenComments: getScreenCommentsPath,
  suggestions: (projectId: string): string => `/project/${projectId}/suggestions`,
  flowMap: (projectId: string): string => `/project/${projectId}/flow`,
  tests: (projectId: string): string => `/project/${projectId}/tests`,
  test: (projectId: string, testId: string): string => `/project/${projectId}/tests/${testId}`,
  newTest: (projectId: string, testId: string): string =>
    `/project/${projectId}/tests/${testId}?new=1`,
  testPreview: (projectId: string, testId: string): string =>
    `/project/${projectId}/tests/${testId}/preview`,
  testSection: (projectId: string, testId: string, section: string): string =>
    `/project/${projectId}/tests/${testId}?section=${section}`,
  /** `t` is the session time at which the replay opens. */
  replay: (projectId: string, testId: string, sessionId: string, t?: number): string =>
    `/project/${projectId}/tests/${testId}/replay/${sessionId}${t ? `?t=${t}` : ""}`,
  apiDocs: (projectId: string): string => `/project/${projectId}/api`,
  endpoint: (projectId: string, endpointId: string): string =>
    `/project/${projectId}/api?endpoint=${endpointId}`,
};
