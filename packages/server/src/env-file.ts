import { existsSync, readFileSync } from "node:fs";
import dotenv from "dotenv";

/**
 * Adds the variables in the file at `path` that `environment` lacks. Node 20's `loadEnvFile`
 * silently drops the variable that follows a line of spaces or an indented comment.
 */
export function loadEnvFile(path = ".env", environment = process.env): void {
  if (existsSync(path)) dotenv.populate(environment, dotenv.parse(readFileSync(path)));
}
