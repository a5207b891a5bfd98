import { PALETTES, TYPE, type Palette } from '../theme/tokens';

/** Even if cleaning had let something through, it could neither run nor load. */
const POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

const OWNER_COLOURS = /<[^>]*(?: (?:bg)?color=| style="[^"]*(?:color|background) ?:)/i;

/**
 * Owners choose colours for the portal's white page, and a puzzle may depend on them. So a
 * description that sets any is shown on a light sheet in dark mode too.
 */
export function descriptionPage(body: string, theme: Palette, fontScale: number): string {
  const needsSheet = theme.isDark && OWNER_COLOURS.test(body);
  const colors = needsSheet ? PALETTES.light : theme;
  const sheet = `background: ${colors.page}; padding: 12px; border-radius: 12px;`;
  return `<!doctype html>
<html><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Description</title>
<style>
  html { background: ${theme.card}; -webkit-text-size-adjust: none; }
  body {
    margin: 0; display: flow-root; overflow-wrap: anywhere; color: ${colors.ink};
    font: ${TYPE.body.fontSize * fontScale}px/1.5 -apple-system, Roboto, system-ui, sans-serif;
    ${needsSheet ? sheet : ''}
  }
  body * { max-width: 100%; box-sizing: border-box; }
  body > :first-child { margin-top: 0; }
  body > :last-child { margin-bottom: 0; }
  [style*="nowrap"] { white-space: normal !important; }
  pre, [style*="white-space:pre"] { white-space: pre-wrap !important; }
  p { margin: 0.75em 0; }
  h1, h2, h3, h4, h5, h6 { font-size: 1.1em; line-height: 1.3; margin: 1em 0 0.4em; }
  ul, ol { padding-left: 1.4em; }
  blockquote { margin: 0.75em 0; padding-left: 12px; border-left: 3px solid ${colors.line}; }
  hr { border: 0; border-top: 1px solid ${colors.line}; }
  a[href] { color: ${colors.accentInk}; }
  img { height: auto; border-radius: 6px; background: #fff; vertical-align: middle; }
  table { display: block; overflow-x: auto; border: 0; border-collapse: collapse; }
  td, th { padding: 4px 6px; overflow-wrap: break-word; }
  table[border] td, table[border] th { border-color: ${colors.edge}; font-size: 0.875em; }
  a.placeholder {
    display: block; margin: 8px 0; padding: 20px 12px; border: 1px dashed ${colors.edge};
    border-radius: 12px; background: ${colors.well}; color: ${colors.inkSoft};
    font-size: 0.875em; font-weight: 600; text-align: center; text-decoration: none;
  }
  footer { margin-top: 1em; font-size: 0.8em; color: ${colors.inkSoft}; }
</style>
</head><body>${body}</body></html>`;
}
