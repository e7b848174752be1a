import { LOGO_COLOR, renderLogoSvg } from "@taptrail/core/brand/logo";
import type { Mail } from "@taptrail/server/mail/mailer";
import escapeHtml from "escape-html";
import { SAMPLE_ACCOUNTS, type SampleAccount } from "./sample-accounts";

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.45 system-ui, sans-serif; }
  body { max-width: 640px; margin: 0 auto; padding: 48px 16px; color: light-dark(#26262b, #ededee); background: light-dark(#fffefc, #1e1e23); }
  h1 { display: flex; align-items: center; gap: 12px; font-size: 22px; font-weight: 500; }
  h1 svg { width: 32px; }
  h2 { margin: 32px 0 8px; font-size: 13px; font-weight: 500; }
  h2, p, small { color: light-dark(#55555e, #b6b6bf); }
  small { display: block; overflow-wrap: anywhere; }
  ul { margin: 0; padding: 0; border: 1px solid light-dark(#dedcd6, #33333a); border-radius: 8px; background: light-dark(#faf8f4, #25262c); }
  li { display: flex; align-items: center; justify-content: space-between; gap: 16px; padding: 12px 16px; }
  li + li { border-top: inherit; }
  button, li a { padding: 10px 14px; border: 1px solid light-dark(#c9c8c6, #494952); border-radius: 6px; font: inherit; color: inherit; background: none; white-space: nowrap; text-decoration: none; cursor: pointer; }`;

function renderAccount({ email, displayName, description }: SampleAccount): string {
  return `<li><div>${displayName}<small>${email} · ${description}</small></div>
    <form method="post" action="/dev/sign-in/${email}"><button aria-label="Sign in as ${displayName}">Sign in</button></form></li>`;
}

function renderMail({ to, subject }: Mail, index: number): string {
  return `<li><div>${escapeHtml(subject)}<small>To ${escapeHtml(to)}</small></div><a href="/dev/mail/${index}">Open</a></li>`;
}

export function renderDevPage(mails: Mail[]): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Development · Taptrail</title><style>${STYLE}</style>
    <h1>${renderLogoSvg(LOGO_COLOR)}Taptrail development</h1>
    <p>Only <code>npm run dev</code> serves this page. Any other address can sign in too: its code arrives below.</p>
    <h2>Sample accounts</h2><ul>${Object.values(SAMPLE_ACCOUNTS).map(renderAccount).join("")}</ul>
    <h2>Mailbox</h2><ul>${mails.map(renderMail).reverse().join("") || "<li><small>No mail yet</small></li>"}</ul>`;
}
