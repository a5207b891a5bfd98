import { escapeHtml } from '../../../contract/html';
import { htmlReply, type Reply } from '../http';
import { SITE_NAME } from '../state/site';

const STYLE = `
  * { box-sizing: border-box }
  body { margin: 0; background: #eef2f5; color: #16222c; font: 16px/1.5 system-ui, sans-serif }
  header { padding: 14px 20px; background: #1f4e79; color: #fff; font-weight: 700 }
  main { width: min(420px, 100% - 32px); margin: 24px auto; padding: 24px; border-radius: 10px;
    background: #fff; box-shadow: 0 1px 4px #16222c26; overflow-wrap: anywhere }
  h1 { margin: 0 0 12px; font-size: 22px; line-height: 1.25 }
  label { display: block; margin: 12px 0 4px; font-weight: 600 }
  input, button { width: 100%; min-height: 48px; padding: 0 12px; border-radius: 6px; font: inherit }
  input { border: 1px solid #71808d }
  button { margin-top: 16px; border: 1px solid #1f4e79; background: #1f4e79; color: #fff;
    font-weight: 600; cursor: pointer }
  button.secondary { background: #fff; color: #1f4e79 }
  footer { margin-top: 20px; color: #4a5864; font-size: 14px }
  [role=alert] { padding: 10px 12px; border-radius: 6px; background: #fdecea; color: #8f1d14 }`;

export function page(title: string, contentHtml: string, status?: number): Reply {
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escapeHtml(title)} · ${SITE_NAME}</title>
<style>${STYLE}</style>
</head>
<body>
<header>${SITE_NAME}</header>
<main><h1>${escapeHtml(title)}</h1>${contentHtml}</main>
</body>
</html>`;
  return htmlReply(html, status);
}
