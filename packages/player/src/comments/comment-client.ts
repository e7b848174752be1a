import type { CommentSpot } from "@taptrail/core/comments/play-pins";
import {
  listComments,
  mergeThreadChanges,
  removeComment,
  type ThreadList,
} from "@taptrail/core/comments/threads";
import { getBackoffDelay } from "@taptrail/core/queue/backoff";
import { VISITOR_KEY_HEADER } from "@taptrail/protocol/comment-limits";
import type { NewReply, Thread, ThreadChanges } from "@taptrail/protocol/comments";
import { ApiError, ERROR_STATUS, type ErrorBody } from "@taptrail/protocol/errors";
import { ensureVisitorKey, readVisitorValue } from "./visitor-storage";

const REQUEST_TIMEOUT_MS = 20_000;

export interface VisitorComment extends NewReply {
  authorName: string;
}

export interface CommentState extends ThreadList {
  /** `disabled` is a link that takes no comments. */
  status: "loading" | "ready" | "failed" | "disabled";
}

/** One link's threads. A write resolves once the state shows it. */
export interface CommentClient {
  getState(): CommentState;
  /** Fetches what has changed, and retries until that succeeds. */
  refresh(): Promise<void>;
  postThread(spot: CommentSpot, comment: VisitorComment): Promise<void>;
  postReply(threadId: string, comment: VisitorComment): Promise<void>;
  editComment(id: string, text: string): Promise<void>;
  deleteComment(id: string): Promise<void>;
}

async function sendRequest(method: string, url: string, body?: object): Promise<Response> {
  const response = await fetch(url, {
    method,
    headers: { "Content-Type": "application/json", [VISITOR_KEY_HEADER]: readVisitorValue("key") },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) return response;
  const { code, message }: ErrorBody = await response.json();
  if (ERROR_STATUS[code] === response.status) throw new ApiError(code, message);
  throw new Error(`Status ${response.status} came with no Taptrail error body`);
}

export function createCommentClient(linkPath: string, onChange: () => void): CommentClient {
  const baseUrl = `${linkPath}/comments`;
  let state: CommentState = { status: "loading", threads: [], revision: "" };
  let isFetching = false;
  let isStale = false;
  let writeCount = 0;
  let failureCount = 0;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  function setState(values: Partial<CommentState>): void {
    state = { ...state, ...values };
    onChange();
  }

  async function fetchChanges(): Promise<void> {
    const initialWriteCount = writeCount;
    clearTimeout(retryTimeout);
    try {
      const response = await sendRequest("GET", `${baseUrl}?since=${state.revision}`);
      const changes: ThreadChanges = await response.json();
      failureCount = 0;
      // A response that may predate one of this page's writes would undo it on screen.
      if (writeCount !== initialWriteCount) isStale = true;
      else setState({ ...mergeThreadChanges(state.threads, changes), status: "ready" });
    } catch (error) {
      if (error instanceof ApiError && error.code === "forbidden")
        return setState({ status: "disabled", threads: [], revision: "" });
      failureCount += 1;
      retryTimeout = setTimeout(refresh, getBackoffDelay(failureCount));
      if (state.status === "loading") setState({ status: "failed" });
    }
  }

  async function refresh(): Promise<void> {
    isStale = true;
    if (isFetching) return;
    isFetching = true;
    while (isStale) {
      isStale = false;
      await fetchChanges();
    }
    isFetching = false;
  }

  function storeWrite(threads: Thread[]): void {
    writeCount += 1;
    setState({ threads });
    void refresh();
  }

  async function writeThread(method: string, path: string, body: object): Promise<Thread> {
    const thread: Thread = await (await sendRequest(method, baseUrl + path, body)).json();
    storeWrite([...state.threads.filter(({ id }) => id !== thread.id), thread]);
    return thread;
  }

  async function editComment(id: string, text: string): Promise<void> {
    await writeThread("PATCH", `/${id}`, { text });
  }

  async function postComment(path: string, comment: VisitorComment): Promise<void> {
    ensureVisitorKey();
    const thread = await writeThread("POST", path, comment);
    // An attempt that seemed to fail may have stored an earlier wording under this id.
    const storedComment = listComments(thread).find(({ id }) => id === comment.id);
    if (storedComment && storedComment.text !== comment.text)
      await editComment(comment.id, comment.text);
  }

  return {
    getState: () => state,
    refresh,
    editComment,
    postThread: (spot, comment) => postComment("", { ...spot, ...comment }),
    postReply: (threadId, comment) => postComment(`/${threadId}/replies`, comment),
    async deleteComment(id) {
      const { status } = await sendRequest("DELETE", `${baseUrl}/${id}`);
      if (status !== 204) throw new Error(`Deleting comment ${id} got status ${status}, not 204`);
      storeWrite(removeComment(state.threads, id));
    },
  };
}
