import { z } from "zod";

/**
 * - `rejected`: a 5xx reply to the recipient or the message, which a retry cannot change.
 * - `unconfirmed`: the message was transmitted and got no reply, so a retry may duplicate it.
 * - `unsent`: nothing was delivered, and a retry may succeed.
 */
export type MailFailure = "rejected" | "unconfirmed" | "unsent";

/** Its message holds no address, so it is safe to log and to store with a job. */
export class MailError extends Error {
  override readonly name = "MailError";
  readonly failure: MailFailure;

  constructor(failure: MailFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

/** The reply code and the optional enhanced status code, such as "550 5.1.1". */
const STATUS_PATTERN = /^\d{3}(?:[ -]\d\.\d+\.\d+)?/;

const smtpErrorSchema = z
  .object({ message: z.string(), code: z.string(), command: z.string(), response: z.string() })
  .partial()
  .catch({});

type SmtpError = z.infer<typeof smtpErrorSchema>;

function classifyFailure({ command, response }: SmtpError, isTransmitted: boolean): MailFailure {
  if (response === undefined) return isTransmitted ? "unconfirmed" : "unsent";
  // A 5xx reply to any other command is a fault in the settings, which the operator can fix.
  const isAboutThisMail = command === "RCPT TO" || command === "DATA";
  return isAboutThisMail && response.startsWith("5") ? "rejected" : "unsent";
}

/** A reply's text and an envelope error's message can quote the recipient, so both are omitted. */
function describeCause({ message, code, response }: SmtpError): string | undefined {
  if (response !== undefined) return STATUS_PATTERN.exec(response)?.[0];
  return code === "EENVELOPE" ? undefined : message;
}

export function translateSmtpError(thrown: unknown, isTransmitted: boolean): MailError {
  const error = smtpErrorSchema.parse(thrown);
  const parts = ["SMTP", error.code, error.command, describeCause(error)];
  return new MailError(classifyFailure(error, isTransmitted), parts.filter(Boolean).join(": "));
}

export function getMailFailure(error: unknown): MailFailure {
  return error instanceof MailError ? error.failure : "unsent";
}
