import { promisify } from "node:util";
import { ApiError } from "@taptrail/protocol/errors";
import type { Request, Response } from "express";
import multer from "multer";
import { createKeyedSemaphore } from "../concurrency/keyed-semaphore";
import { withTemporaryDirectory } from "./temporary-directory";
import { createUploadPool, type PooledUpload } from "./upload-pool";

const FIELD_LIMITS = { files: 1, fields: 8, fieldSize: 256 * 1024, fieldNestingDepth: 0 };
const QUEUE_OPTIONS = {
  timeoutMs: 300_000,
  timeoutMessage: "Other uploads are still running. Try again soon.",
};

// A queued upload is not read, so temporary files stay under 48 times 20 MB.
const limitPerSender = createKeyedSemaphore({ permitCount: 6, ...QUEUE_OPTIONS });
const limitPerProcess = createUploadPool({
  ...QUEUE_OPTIONS,
  permitCount: 48,
  preemptionIntervalMs: 3000,
  minBytesPerInterval: 48_000,
});

export interface ReceivedFile {
  /** A temporary file, deleted when the consumer settles. */
  path: string;
  name: string;
  size: number;
  /** The request's text fields, unparsed. */
  fields: unknown;
}

interface FileRequest {
  request: Request;
  response: Response;
  /** The user id, or a tester's client address, whose concurrent uploads are limited. */
  senderKey: string;
  maxBytes: number;
  /** User-facing text for a file over `maxBytes`. */
  describeOversize(fileName: string): string;
}

function translateUploadError(error: unknown, { describeOversize }: FileRequest): ApiError {
  if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE") {
    const fileName = "filename" in error ? String(error.filename) : "file";
    return new ApiError("invalid", describeOversize(fileName), { field: "file" });
  }
  if (error instanceof Error && "syscall" in error)
    return new ApiError("unavailable", "The server can't take uploads right now. Try again soon.");
  return new ApiError("invalid", "This upload couldn't be read. Send one file, as “file”.");
}

function streamFileToDisk<Result>(
  fileRequest: FileRequest,
  consumeFile: (file: ReceivedFile) => Promise<Result>,
): Promise<Result> {
  const { request, response, maxBytes } = fileRequest;
  return withTemporaryDirectory(async (directory) => {
    // multer never settles for a request that was aborted before it began to read.
    if (response.closed) throw new Error("The client disconnected before its upload was read");
    const parseMultipart = multer({
      dest: directory,
      defParamCharset: "utf8",
      limits: { ...FIELD_LIMITS, fileSize: maxBytes },
    }).single("file");
    await promisify(parseMultipart)(request, response).catch((error: unknown) => {
      throw translateUploadError(error, fileRequest);
    });
    if (!request.file) throw new ApiError("invalid", "Choose a file to upload", { field: "file" });
    const { path, originalname: name, size } = request.file;
    return consumeFile({ path, name, size, fields: request.body });
  });
}

/** Streams the multipart part `file` to disk, so that memory does not grow with uploads. */
export function receiveFile<Result>(
  fileRequest: FileRequest,
  consumeFile: (file: ReceivedFile) => Promise<Result>,
): Promise<Result> {
  const { request, senderKey } = fileRequest;
  const { socket } = request;
  const upload: PooledUpload = {
    senderKey,
    getReceivedByteCount: () => (request.complete || socket.destroyed ? null : socket.bytesRead),
    abort: () => socket.destroy(),
  };
  return limitPerSender(senderKey, () =>
    limitPerProcess(upload, () => streamFileToDisk(fileRequest, consumeFile)),
  );
}
