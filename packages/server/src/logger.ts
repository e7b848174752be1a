import { pino, type DestinationStream, type LevelWithSilent, type Logger } from "pino";
import { unwrapQueryError } from "./database/errors";

// An allow-list: driver errors carry row values in `detail`, and HTTP client errors carry requests.
function serializeError(thrown: unknown): Record<string, unknown> {
  const error = unwrapQueryError(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    message: error.message,
    code: "code" in error ? error.code : undefined,
    stack: error.stack,
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
