import { ACCOUNT_LIMITS } from "@taptrail/protocol/accounts";
import { SIGN_IN_LINK_PATH } from "@taptrail/protocol/routes/auth";
import type { MailContent } from "../mail/render-mail";

const FOOTNOTE = `The code works once and expires in ${ACCOUNT_LIMITS.codeLifetimeMinutes} minutes. Don't share it with anyone. If you didn't ask for it, you can ignore this email.`;

export function composeSignInMail(publicUrl: string, email: string, code: string): MailContent {
  return {
    to: email,
    subject: `${code} is your Taptrail sign-in code`,
    heading: "Your sign-in code",
    body: "Enter this code in Taptrail, or use the link to sign in with your browser.",
    code,
    button: {
      label: "Sign in to Taptrail",
      // A fragment is never sent to a server, so the code stays out of proxy logs.
      url: `${publicUrl}${SIGN_IN_LINK_PATH}#${new URLSearchParams({ email, code })}`,
    },
    footnote: FOOTNOTE,
  };
}

/** `purpose` completes the sentence "Enter this code in Taptrail to …". */
export function composeConfirmationMail(purpose: string, email: string, code: string): MailContent {
  return {
    to: email,
    subject: `${code} is your Taptrail confirmation code`,
    heading: "Confirm your email address",
    body: `Enter this code in Taptrail to ${purpose}.`,
    code,
    footnote: FOOTNOTE,
  };
}
