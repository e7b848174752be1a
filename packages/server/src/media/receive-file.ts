import { promisify } from "node:util";
import { ApiError } from "@taptrail/protocol/errors";
import type { Request, Response } from "express";
import multer from "multer";
import { withTemporaryDirectory } from "./temporary-directory";

const FIELD_LIMITS = { files: 1, fields: 8, fieldSize: 256 * 1024, fieldNestingDepth: 0 };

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

/** Streams the multipart part `file` to disk, so that memory does not grow with uploads. */
export function receiveFile<Result>(
  fileRequest: FileRequest,
  consumeFile: (file: ReceivedFile) => Promise<Result>,
): Promise<Result> {
  const { request, response, maxBytes } = fileRequest;
  return withTemporaryDirectory(async (directory) => {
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
