import { simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import type { Mail } from "@taptrail/server/mail/mailer";
import { listenOnLoopback, LOOPBACK_HOST } from "./listen";

export interface MailCatcher {
  url: string;
  /** Oldest first. */
  mails: Mail[];
  close(): Promise<void>;
}

interface MailCatcherOptions {
  port?: number;
  /** The message is acknowledged when the returned promise resolves. */
  onMail?(mail: Mail): void | Promise<void>;
  serverOptions?: SMTPServerOptions;
}

/** A local SMTP server, so that the real mailer runs and no mail leaves the machine. */
export async function startMailCatcher(options: MailCatcherOptions = {}): Promise<MailCatcher> {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(async ({ subject = "", text = "", html }) => {
        const mail = {
          to: session.envelope.rcptTo.map(({ address }) => address).join(),
          subject,
          text,
          html: html || "",
        };
        mails.push(mail);
        await options.onMail?.(mail);
        done();
      }, done);
    },
    ...options.serverOptions,
  });
  // A client that disconnects mid-message raises an error event.
  smtpServer.on("error", () => {});
  const port = await listenOnLoopback(smtpServer.server, options.port);
  return {
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    mails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
