import { createTransport } from "nodemailer";
import { translateSmtpError } from "./mail-error";

const TIMEOUTS = {
  // Covers the greeting and STARTTLS too.
  connectionTimeout: 15_000,
  // A server may scan a message for a long time before it acknowledges it.
  socketTimeout: 120_000,
};

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

/** The delivery interface for sign-in codes, invitations and comments. */
export interface Mailer {
  /** Rejects with a `MailError`. */
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  // Without it, a server that offers no STARTTLS would receive the password in clear text.
  const requireTLS = new URL(url).username !== "";
  return {
    async sendMail(mail) {
      const transport = createTransport({ url, requireTLS, ...TIMEOUTS }, { from });
      let isTransmitted = false;
      // The message stream is read only once the server has accepted the DATA command.
      transport.use("stream", ({ message }, done) => {
        message.processFunc((stream) => stream.once("end", () => (isTransmitted = true)));
        done();
      });
      try {
        await transport.sendMail(mail);
      } catch (error) {
        throw translateSmtpError(error, isTransmitted);
      } finally {
        transport.close();
      }
    },
  };
}
