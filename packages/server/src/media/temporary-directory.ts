import { mkdtemp, readdir, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

const NAME_PREFIX = "taptrail-upload-";
const OWNER_PATTERN = new RegExp(`^${NAME_PREFIX}(\\d+)-`);
/** No request lasts this long. */
const MAX_AGE_MS = 60 * 60 * 1000;

function deleteDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true });
}

/** Runs `run` with a private directory that is deleted afterwards. */
export async function withTemporaryDirectory<Result>(
  run: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), `${NAME_PREFIX}${process.pid}-`));
  try {
    return await run(directory);
  } finally {
    await deleteDirectory(directory);
  }
}

function isProcessRunning(processId: number): boolean {
  try {
    // Signal 0 only tests that the process exists.
    return process.kill(processId, 0);
  } catch (error) {
    return error instanceof Error && "code" in error && error.code === "EPERM";
  }
}

async function isOrphaned(name: string): Promise<boolean> {
  const { mtimeMs } = await stat(join(tmpdir(), name));
  if (Date.now() - mtimeMs > MAX_AGE_MS) return true;
  const ownerId = Number(OWNER_PATTERN.exec(name)?.[1]);
  // A container gives each start the same process id.
  if (ownerId === process.pid) return mtimeMs < performance.timeOrigin;
  return ownerId > 0 && !isProcessRunning(ownerId);
}

/** Deletes the directories that a killed process left. One that cannot be deleted is skipped. */
export async function deleteOrphanedDirectories(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(NAME_PREFIX));
  await Promise.allSettled(
    names.map(async (name) => {
      if (await isOrphaned(name)) await deleteDirectory(join(tmpdir(), name));
    }),
  );
}
