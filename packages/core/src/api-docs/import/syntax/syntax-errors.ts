import { UnreadableFileError } from "../unreadable-file";

export const MAX_NESTING_DEPTH = 200;

/** Prefixes `cause` with the line of `text` that holds `offset`. */
export function createLineError(text: string, offset: number, cause: string): UnreadableFileError {
  const lineNumber = text.slice(0, offset).split(/\r\n?|\n/).length;
  return new UnreadableFileError(`Line ${lineNumber}: ${cause.slice(0, 200)}.`);
}

export function createNestingError(text: string, offset: number): UnreadableFileError {
  return createLineError(text, offset, `This is nested more than ${MAX_NESTING_DEPTH} levels deep`);
}
