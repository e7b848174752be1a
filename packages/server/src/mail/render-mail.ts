import { LOGO_COLOR } from "@taptrail/core/brand/logo";
import escapeHtml from "escape-html";
import type { Mail } from "./mailer";

const FONT_STACK = "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

interface MailLink {
  label: string;
  url: string;
}

export interface MailQuote {
  caption: string;
  text: string;
  link: MailLink;
}

/** Plain text. `renderMail` escapes every value. */
export interface MailContent {
  to: string;
  /** Never holds users' text. */
  subject: string;
  heading: string;
  body: string;
  code?: string;
  quotes?: MailQuote[];
  button?: MailLink;
  footnote: string;
  /** Opens a page, and accepts the POST of RFC 8058. */
  unsubscribeUrl?: string;
}

const UNSUBSCRIBE_LABEL = "Stop these emails";
const HAIR_SPACE = "\u200a";

/** Mail clients link whatever looks like an address, so users' text gets a space after each separator. */
export function preventAutolinks(text: string): string {
  return text.replace(/[.:@。．｡](?![ ]|$)/g, `$&${HAIR_SPACE}`);
}

function renderCode(code: string): string {
  return `<p style="margin:24px 0 0;padding:16px 0;border-radius:8px;background:#f4f1ec;font:600 28px/36px 'JetBrains Mono',Menlo,Consolas,monospace;letter-spacing:6px;text-align:center">${escapeHtml(code)}</p>`;
}

function renderLink({ label, url }: MailLink): string {
  return `<a href="${escapeHtml(url)}" style="color:${LOGO_COLOR}">${escapeHtml(label)}</a>`;
}

function renderQuote({ caption, text, link }: MailQuote): string {
  return `<div style="margin-top:16px;padding:12px 16px;border-radius:8px;background:#f4f1ec;font-size:14px;line-height:20px">
<p style="margin:0;color:#55555e">${escapeHtml(caption)}</p>
<p style="margin:4px 0 8px;font-size:16px;line-height:24px">${escapeHtml(text).replaceAll("\n", "<br>")}</p>
${renderLink(link)}
</div>`;
}

/** The prefix keeps a user's lines from passing as the mail's own. */
function formatQuote({ caption, text, link }: MailQuote): string {
  return `${caption.replace(/[\r\n]+/g, " ")}\n${text.replace(/^/gm, "> ")}\n${formatLink(link)}`;
}

function formatLink({ label, url }: MailLink): string {
  return `${label}:\n${url}`;
}

function renderButton({ label, url }: MailLink): string {
  return `<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top:24px"><tr>
<td align="center" bgcolor="${LOGO_COLOR}" style="border-radius:6px"><a href="${escapeHtml(url)}" style="display:block;padding:12px 16px;color:#ffffff;font-size:16px;font-weight:500;text-decoration:none">${escapeHtml(label)}</a></td>
</tr></table>`;
}

// Mail clients need tables and inline styles.
function renderHtml(publicUrl: string, content: MailContent): string {
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><meta name="format-detection" content="telephone=no,address=no"><title>${escapeHtml(content.subject)}</title></head>
<body style="margin:0;background:#f2f1ec">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#f2f1ec"><tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;color:#26262b;font-family:${FONT_STACK};word-break:break-word">
<tr><td style="padding:0 4px 16px;font-size:18px;font-weight:600"><img src="${escapeHtml(publicUrl)}/mail-logo.png" width="32" height="32" alt="" style="margin-right:8px;vertical-align:middle">Taptrail</td></tr>
<tr><td style="padding:32px;border:1px solid #dedcd6;border-radius:12px;background:#fffefc">
<h1 style="margin:0;font-size:22px;font-weight:500;line-height:30px">${escapeHtml(content.heading)}</h1>
<p style="margin:8px 0 0;color:#55555e;font-size:16px;line-height:24px">${escapeHtml(content.body)}</p>
${content.code ? renderCode(content.code) : ""}
${content.quotes?.map(renderQuote).join("") ?? ""}
${content.button ? renderButton(content.button) : ""}
</td></tr>
<tr><td style="padding:16px 4px 0;color:#55555e;font-size:13px;line-height:20px">${escapeHtml(content.footnote)} ${content.unsubscribeUrl ? renderLink({ label: UNSUBSCRIBE_LABEL, url: content.unsubscribeUrl }) : ""}</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}

export function renderMail(publicUrl: string, content: MailContent): Mail {
  const {
    to,
    subject,
    heading,
    body,
    code,
    quotes = [],
    button,
    footnote,
    unsubscribeUrl,
  } = content;
  const paragraphs = [
    heading,
    body,
    code,
    ...quotes.map(formatQuote),
    button && formatLink(button),
    footnote,
    unsubscribeUrl && formatLink({ label: UNSUBSCRIBE_LABEL, url: unsubscribeUrl }),
  ];
  return {
    to,
    subject,
    text: paragraphs.filter(Boolean).join("\n\n"),
    html: renderHtml(publicUrl, content),
    ...(unsubscribeUrl && {
      headers: {
        "List-Unsubscribe": `<${unsubscribeUrl}>`,
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
      },
    }),
  };
}
