import { LOGO_COLOR } from "@taptrail/core/brand/logo";
import escapeHtml from "escape-html";
import type { Mail } from "./mailer";

const FONT_STACK = "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

/** Plain text. `renderMail` escapes every value. */
export interface MailContent {
  to: string;
  /** Never holds users' text. */
  subject: string;
  heading: string;
  body: string;
  code?: string;
  button?: { label: string; url: string };
  footnote: string;
}

const HAIR_SPACE = "\u200a";

/** Mail clients link whatever looks like an address, so users' text gets a space after each separator. */
export function preventAutolinks(text: string): string {
  return text.replace(/[.:@。．｡](?![ ]|$)/g, `$&${HAIR_SPACE}`);
}

function renderCode(code: string): string {
  return `<p style="margin:24px 0 0;padding:16px 0;border-radius:8px;background:#f4f1ec;font:600 28px/36px 'JetBrains Mono',Menlo,Consolas,monospace;letter-spacing:6px;text-align:center">${escapeHtml(code)}</p>`;
}

function renderButton({ label, url }: NonNullable<MailContent["button"]>): string {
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
${content.button ? renderButton(content.button) : ""}
</td></tr>
<tr><td style="padding:16px 4px 0;color:#55555e;font-size:13px;line-height:20px">${escapeHtml(content.footnote)}</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}

export function renderMail(publicUrl: string, content: MailContent): Mail {
  const { to, subject, heading, body, code, button, footnote } = content;
  const paragraphs = [heading, body, code, button && `${button.label}:\n${button.url}`, footnote];
  return {
    to,
    subject,
    text: paragraphs.filter(Boolean).join("\n\n"),
    html: renderHtml(publicUrl, content),
  };
}
