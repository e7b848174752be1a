import { FORMER_MEMBER_NAME, getScreenCommentsPath } from "@taptrail/core/comments/threads";
import { formatCount } from "@taptrail/core/text/format";
import type { ServerContext } from "../context";
import type { Mail } from "../mail/mailer";
import { preventAutolinks, renderMail, type MailQuote } from "../mail/render-mail";
import { getUnsubscribeUrl } from "./mail-settings";

const MAX_QUOTE_COUNT = 10;

export interface MailedComment {
  threadId: string;
  text: string;
  visitorName: string | null;
  memberName: string | null;
  screen: { id: string; name: string };
  project: { id: string; name: string };
}

function quoteComment(publicUrl: string, comment: MailedComment): MailQuote {
  const { visitorName, memberName, project, screen } = comment;
  const author = visitorName ? `${visitorName} (visitor)` : (memberName ?? FORMER_MEMBER_NAME);
  const url = publicUrl + getScreenCommentsPath(project.id, screen.id, comment.threadId);
  return {
    caption: preventAutolinks(`${author} on ${screen.name}`),
    text: preventAutolinks(comment.text),
    link: { label: "Open thread", url },
  };
}

/** `comments` belong to one project. */
export function composeCommentMail(
  context: ServerContext,
  user: { id: string; email: string },
  comments: [MailedComment, ...MailedComment[]],
): Mail {
  const { publicUrl } = context;
  const [{ project }] = comments;
  const summary = formatCount(comments.length, "new comment");
  const omission =
    comments.length > MAX_QUOTE_COUNT ? `. Here are the first ${MAX_QUOTE_COUNT}.` : "";
  return renderMail(publicUrl, {
    to: user.email,
    subject: `${summary} on Taptrail`,
    heading: summary,
    body: `In ${preventAutolinks(project.name)}${omission}`,
    quotes: comments.slice(0, MAX_QUOTE_COUNT).map((comment) => quoteComment(publicUrl, comment)),
    button: { label: "View all comments", url: `${publicUrl}/project/${project.id}/comments` },
    footnote: "You get these emails for links that you made and threads that you wrote in.",
    unsubscribeUrl: getUnsubscribeUrl(context, user.id),
  });
}
