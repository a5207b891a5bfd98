/** Leaves apostrophes alone, as the portal does, so attributes need double quotes. */
export function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

export const markLineBreaks = (html: string) => html.replace(/\r\n|\n|\r/g, '<br />$&');

export const textToHtml = (text: string) => markLineBreaks(escapeHtml(text));

/** Drops case and accents. Unicode counts ł as a letter of its own, so it stays. */
export const fold = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
